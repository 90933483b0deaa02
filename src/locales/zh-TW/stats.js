export const player = {
  title: '玩家',
  deleted: '已刪除的玩家',
  deletedMessage: '這位玩家已經刪除帳號。',
  self: '{{nickname}}（我）',
  matchCount: '共打了 {{matchCount}} 場',
  headToHead: '交手紀錄',
  noHeadToHead: '還沒交手過',
  allTops: '全部 {{topCount}} 顆',
  collectionTitle: '{{nickname}} 的收藏',
  noTops: '還沒有收藏陀螺',
  noPins: '還沒有釘選最愛陀螺',
};

export const stats = {
  pointsTitles: {
    WOOD: '木陀螺積分',
    OLD: '舊世代積分',
    METAL: '鋼鐵世代積分',
    BURST: '爆烈世代積分',
    X: 'X 世代積分',
  },
  points: '{{points}} 分',
  rank: '{{area}}第 {{rank}} 名',
  winRate: '勝率',
  win: '勝',
  loss: '敗',
  record: '{{wins}} 勝 {{losses}} 敗',
  streak: '目前連勝',
  bestStreak: '最佳連勝',
  recent: '近 10 場',
  trend: '積分走勢',
  trendRange: '近 {{matchCount}} 場',
  trendLabel: '積分走勢，從 {{firstPoints}} 分到 {{lastPoints}} 分',
  nextWin: '下一場獲勝',
  unplayedTitle: '還沒打過「{{generation}}」',
  unplayedOwnMessage: '贏第一場就有 {{points}} 分，馬上上榜。',
  unplayedOtherMessage: '約一場，當這個世代的第一個對手。',
  findBattle: '去附近找對戰',
};

export const history = {
  title: '對戰紀錄',
  versus: '對 {{nickname}}',
  notScored: '超過每日上限',
  empty: '還沒有對戰紀錄',
  emptyMessage: '確認過的對戰結果會出現在這裡。',
};

export const badges = {
  title: '徽章',
  names: {
    FIRST_BATTLE: '初次對戰',
    TEN_WINS: '十勝',
    FIVE_WIN_STREAK: '五連勝',
    ALL_GENERATIONS: '五代全能',
    FIVE_VENUES_REVIEWED: '場地偵察',
  },
  descriptions: {
    FIRST_BATTLE: '完成第一場計分的對戰',
    TEN_WINS: '累積贏得 10 場對戰',
    FIVE_WIN_STREAK: '在同一個世代連贏 5 場',
    ALL_GENERATIONS: '五個世代各打過至少一場',
    FIVE_VENUES_REVIEWED: '回報 5 個不同場地的現況',
  },
  earned: '已獲得',
  earnedOn: '{{date}}獲得',
  progress: '進度 {{current}}/{{target}}',
  celebration: '獲得新徽章',
  accept: '太棒了',
};

export const ranks = {
  title: '排行',
  live: '即時更新',
  notLive: '連線後更新',
  areaLabel: '排行範圍',
  national: '全國',
  chooseCounty: '看哪個縣市的排行？',
  position: '第 {{rank}} 名',
  winRate: '勝率 {{winRate}}',
  rowLabel: '第 {{rank}} 名，{{nickname}}，{{points}} 分，勝率 {{winRate}}',
  gap: '再 {{points}} 分追上第 {{rank}} 名',
  fewPlayers: '上榜的人還不多，現在打一場就能搶到好名次。',
  vacant: '虛位以待',
  unranked: '打一場「{{generation}}」就能上榜',
  emptyTitle: '冠軍的位置還空著',
  emptyMessage: '{{area}}還沒有人打過「{{generation}}」。',
};
