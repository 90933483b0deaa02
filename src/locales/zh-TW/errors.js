/** Keyed by reason code. */
export const errors = {
  OFFLINE: '這個動作需要網路連線，請連線後再試',
  NETWORK_FAILED: '連不上伺服器，請檢查網路後再試一次',
  TIMEOUT: '連線逾時，請再試一次',
  PERMISSION_DENIED: '伺服器沒有接受這個動作',
  POSITION_UNAVAILABLE: '找不到你的位置，請到空曠處再試一次',
  CAMERA_DENIED: '請到系統設定允許尬陀使用相機',
  LIBRARY_DENIED: '請到系統設定允許尬陀讀取相簿',
  TOP_DELETED: '這顆陀螺已經不在收藏裡',
  UNKNOWN: '發生預期外的錯誤，請再試一次',

  UNAUTHENTICATED: '登入已失效，請重新登入',
  SESSION_REVOKED: '你的帳號已在另一部裝置登入',
  INVALID_INPUT: '資料格式不正確，請檢查後再試',
  RATE_LIMITED: '已達次數上限，請稍後再試',
  RATE_LIMITED_UNTIL: '已達次數上限，{{retryTime}} 後可以再試',
  PROFILE_REQUIRED: '請先建立玩家檔案',
  PROFILE_EXISTS: '這個帳號已經有玩家檔案了',
  NICKNAME_TAKEN: '這個暱稱已經有人使用，換一個試試',

  PIN_LIMIT_REACHED: '請先取消釘選一顆',
  NOT_OWNER: '這不是你的資料，無法變更',
  MEDIA_NOT_FOUND: '找不到這張照片，請重新選擇',
  MEDIA_IN_USE: '這張照片已經用在別的地方，請重新選擇',
  PHOTO_TOO_LARGE: '照片超過 5 MB，請換一張',
  INVALID_IMAGE: '這個檔案不是照片或已經損壞，請換一張',
  IMAGE_TOO_MANY_PIXELS: '照片的像素太高，請換一張小一點的',

  VENUE_NOT_FOUND: '找不到這個場地',
  VENUE_HIDDEN: '這個場地已經下架',
  VENUE_TOO_FAR: '場地必須在你的 5 公里內',
  VENUE_PHOTO_LIMIT_REACHED: '這個場地的照片已達上限',
};
