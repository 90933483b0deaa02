export const venue = {
  title: '場地',
  distance: '距離 {{distance}}',
  directions: '導航',
  noMapsApp: '這支手機沒有可以導航的地圖 App',
  hiddenTitle: '這個場地已經下架',
  hiddenMessage: '多位玩家回報這個場地不存在，它不會再出現在附近。',
  backToNearby: '看附近其他場地',
  warning: '{{reviewCount}} 位玩家找不到這裡，出發前請留意。',
};

export const venueReviews = {
  title: '這個場地還在嗎？',
  total: '{{reviewCount}} 人回報',
  none: '還沒有人回報',
  verdicts: { NORMAL: '正常', CANT_FIND: '找不到', NOT_EXIST: '不存在' },
  optionLabel: '{{verdict}}，{{reviewCount}} 人回報',
  saved: '謝謝你的回報',
  notExistTitle: '確定這個場地不存在？',
  notExistMessage: '夠多玩家這樣回報後，場地會被下架。如果只是沒找到，請選「找不到」。',
  notExistConfirm: '回報不存在',
};

export const venuePhotos = {
  add: '新增照片',
  addMessage: '請不要拍到別人的臉。通過審核後才會公開。',
  empty: '還沒有照片',
  photoLabel: '場地照片 {{photoNumber}}',
  pendingNote: '審核中・只有你看得到',
  rejected: '未通過審核',
  rejectionReasons: {
    UNREADABLE: '照片無法讀取',
    TOO_SMALL: '照片的解析度太低',
    ASPECT_RATIO: '照片太長或太寬',
    REPORTED: '多位玩家檢舉',
    BLANK: '照片幾乎是一片空白',
  },
  submit: '送出照片',
  remove: '移除照片',
  removeTitle: '移除這張照片？',
  removeMessage: '照片會從場地永久刪除。',
  removeConfirm: '移除',
};

export const addVenue = {
  title: '新增場地',
  name: '場地名稱',
  namePlaceholder: '例如：大安森林公園 露天音樂台',
  position: '位置',
  sources: { GPS: '目前位置', PIN: '在地圖上選' },
  gpsNote: '會使用你現在站的位置',
  pinHint: '點一下地圖，把圖釘放在場地上',
  pinNote: '圖釘距離你 {{distance}}',
  mapUnavailable: '地圖暫時載入不了，你還是可以用目前位置新增。',
  approximateLocation: '目前只有大概位置，請開啟精確位置或改在地圖上選',
  publicWarning: '位置會精確地公開，請不要新增住家。',
  photo: '照片',
  optional: '選填',
  submit: '建立場地',
  duplicateTitle: '這裡已經有場地了',
  duplicateMessage: '50 公尺內有這些場地，是同一個地方嗎？',
  duplicateConfirm: '不是，仍然新增',
  created: '場地建立好了',
};
