export const blocking = {
  listTitle: '封鎖名單',
  block: '封鎖',
  unblock: '解除封鎖',
  unblockLabel: '解除封鎖 {{nickname}}',
  blockTitle: '封鎖 {{nickname}}？',
  blockMessage: '你們不會在附近看到彼此，也不能互相邀請或加入同一場對戰。對方不會收到通知。',
  blockedNote: '你已封鎖這位玩家',
  emptyTitle: '沒有封鎖任何人',
  emptyMessage: '需要時，可以從玩家頁面的右上角封鎖。',
  moreActions: '更多選項',
};

export const reports = {
  titles: { PLAYER: '檢舉玩家', VENUE_PHOTO: '檢舉照片' },
  message: '請選擇原因。對方不會知道是誰檢舉的。',
  reasons: {
    HARASSMENT: '騷擾或霸凌',
    INAPPROPRIATE_CONTENT: '不當的文字或圖片',
    CHEATING: '謊報結果或作弊',
    UNSAFE_BEHAVIOR: '見面時有危險的行為',
    PRIVACY: '拍到別人或私人住家',
    UNRELATED: '和這個場地無關',
  },
  submit: '送出檢舉',
  sent: '已收到你的檢舉，謝謝',
};

export const safetyNote = {
  title: '第一次對戰前，先記住',
  publicPlace: '只約在人多、明亮的公共場所',
  adult: '未成年請先告訴家長，最好有大人陪同',
  personalData: '不要透露住址、學校或電話',
  leave: '覺得不對勁就離開，緊急時撥 110',
  accept: '我知道了',
};
