export const common = {
  appName: '尬陀',
  all: '全部',
  back: '返回',
  cancel: '取消',
  close: '關閉',
  closeSheetHint: '關閉這個視窗',
  done: '完成',
  save: '儲存',
  retry: '再試一次',
  loading: '載入中',
  openSettings: '前往設定',
  reconnecting: '連線中斷，正在重新連線…',
  cachedAt: '這是{{time}} 的資料',
  loadFailed: '暫時無法載入',
  offlineTitle: '目前沒有網路',
  offlineMessage: '連上網路後會自動載入。',
  crashTitle: '陀螺飛出場外了',
  crashMessage: '發生錯誤，已儲存的資料都還在。',
  restart: '重新開始',
  generationFilter: '世代篩選',
  discardTitle: '放棄這些變更？',
  discardMessage: '還沒儲存的內容會消失。',
  discardConfirm: '放棄變更',
  keepEditing: '繼續編輯',
};

export const tabs = { Nearby: '附近', Collection: '收藏', Ranks: '排行', Me: '我的' };

export const time = {
  today: '今天',
  tomorrow: '明天',
  yesterday: '昨天',
  monthDay: '{{month}}月{{day}}日',
  yearMonthDay: '{{year}}年{{month}}月{{day}}日',
  dateWithWeekday: '{{date}}（{{weekday}}）',
  days: '{{dayCount}} 天',
  hours: '{{hourCount}} 小時',
  minutes: '{{minuteCount}} 分鐘',
  weekdays: ['日', '一', '二', '三', '四', '五', '六'],
};

export const generations = {
  WOOD: '木陀螺',
  OLD: '舊世代',
  METAL: '鋼鐵',
  BURST: '爆烈',
  X: 'X 世代',
};

export const counties = {
  KEE: '基隆市',
  TPE: '臺北市',
  NWT: '新北市',
  TAO: '桃園市',
  HSZ: '新竹市',
  HSQ: '新竹縣',
  MIA: '苗栗縣',
  TXG: '臺中市',
  CHA: '彰化縣',
  NAN: '南投縣',
  YUN: '雲林縣',
  CYI: '嘉義市',
  CYQ: '嘉義縣',
  TNN: '臺南市',
  KHH: '高雄市',
  PIF: '屏東縣',
  ILA: '宜蘭縣',
  HUA: '花蓮縣',
  TTT: '臺東縣',
  PEN: '澎湖縣',
  KIN: '金門縣',
  LIE: '連江縣',
};

/** Keyed by the `type` of a yup error. */
export const validation = {
  required: '請輸入{{label}}',
  minLength: '{{label}}至少要 {{minLength}} 個字',
  maxLength: '{{label}}最多 {{maxLength}} 個字',
  visibleCharacters: '{{label}}不能包含看不見的字元',
  selection: '請選擇{{label}}',
};
