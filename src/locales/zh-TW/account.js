export const signIn = {
  tagline: '附近就有對手，現在就開戰',
  description: '從木陀螺到 X 世代，全台 22 縣市一起排名',
  google: '使用 Google 帳戶登入',
  privacyNote: '其他玩家永遠看不到你的精確位置',
  otherDeviceTitle: '帳號已在其他裝置登入',
  otherDeviceMessage: '一個帳號同時只能登入一部裝置。繼續的話，另一部裝置會被登出。',
  otherDeviceConfirm: '在這部裝置繼續',
  notices: {
    SESSION_REVOKED: '帳號在別處登入，這部裝置已登出。',
    SIGNED_OUT_OFFLINE: '已在離線時登出，你最多 30 分鐘後才會從雷達上消失。',
    ACCOUNT_DELETED: '你的帳號已經刪除，謝謝你來尬陀。',
    UNAUTHENTICATED: '登入已失效，請重新登入。',
  },
};

export const signOut = {
  action: '登出',
  title: '要登出嗎？',
  message: '你會從附近玩家的雷達上消失，收藏和戰績都會保留。',
  unsyncedEdits: '有 {{editCount}} 項收藏變更還沒同步，要等你再次用這支手機登入才會送出。',
  offlineMessage: '目前沒有網路，你最多 30 分鐘後才會從附近玩家的雷達上消失。',
};

export const profile = {
  setupTitle: '建立玩家檔案',
  setupMessage: '其他玩家會在雷達和排行上看到這個名字。',
  nickname: '暱稱',
  nicknamePlaceholder: '例如：旋風小宇',
  nicknameHint: '2 到 16 個字，建議不要用本名',
  county: '縣市',
  countyHint: '決定你參加哪個縣市排行',
  submit: '開始尬陀',
  switchAccount: '改用其他帳號',
};
