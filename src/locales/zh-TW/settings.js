export const settings = {
  title: '設定',
  sections: { profile: '個人資料', audio: '聲音', privacy: '隱私與安全', account: '帳號' },
  profile: '暱稱與頭像',
  profileSaved: '個人資料已更新',
  sound: '音效',
  music: '背景音樂',
  discoverable: '讓附近玩家看到我',
  discoverableHint: '只顯示大概範圍，離開 30 分鐘後消失',
  saving: '正在儲存…',
  version: '尬陀 {{version}}',
};

export const countyChange = {
  title: '變更縣市',
  lockedUntil: '{{nextChangeTime}} 起可再次變更',
  confirmTitle: '改到{{county}}？',
  confirmMessage:
    '變更後會立即改列入{{county}}排行，而且一個月內不能再變更，{{nextChangeDate}}才會解鎖。',
  confirm: '確定變更',
  changed: '已改到{{county}}',
};

export const accountDeletion = {
  action: '刪除帳號',
  title: '永久刪除帳號？',
  message: '刪除後無法復原，這些都會消失：',
  profile: '暱稱、頭像和位置',
  collection: '所有陀螺和你上傳的照片',
  stats: '積分、徽章和場地回報',
  battles: '你開的房間會取消，對手的紀錄會顯示「已刪除的玩家」',
  confirm: '永久刪除',
};
