import { readFileSync } from 'node:fs';
import { getDestination } from '@gatuo/functions/domain';

const [DEFAULT_POSITION] = JSON.parse(readFileSync(new URL('../positions.json', import.meta.url)));

function getNearbyPosition(distanceMeters, bearingDegrees) {
  return getDestination(DEFAULT_POSITION, distanceMeters, bearingDegrees);
}

// Columns: key, nickname, county, generations of the collection (main one first), position.
const PLAYER_ROWS = [
  // Within 5 km of the default position. Three share a bearing, so that their markers merge.
  ['xiaoyu', '旋風小宇', 'TPE', ['X', 'BURST', 'METAL', 'OLD', 'WOOD'], DEFAULT_POSITION],
  ['qingtian', '晴天旋風', 'TPE', ['BURST', 'X'], getNearbyPosition(2000, 38)],
  ['xiaokai', '小凱', 'TPE', ['X', 'BURST'], getNearbyPosition(600, 305)],
  ['leishen', '信義雷神', 'TPE', ['X', 'BURST', 'METAL'], getNearbyPosition(4000, 102)],
  ['axiang', '阿翔', 'TPE', ['BURST', 'METAL'], getNearbyPosition(4100, 318)],
  ['mijiang', '米漿不加糖', 'TPE', ['OLD', 'BURST'], getNearbyPosition(4100, 128)],
  ['xiaohao', '文山小豪', 'TPE', ['METAL', 'X', 'BURST'], getNearbyPosition(4200, 158)],
  ['abo', '陀螺阿伯', 'TPE', ['WOOD', 'OLD', 'BURST'], getNearbyPosition(4100, 250)],
  ['kiki', 'Kiki轉不停', 'TPE', ['BURST', 'X'], getNearbyPosition(2100, 335)],
  ['fish', '小魚', 'TPE', ['X'], getNearbyPosition(2100, 88)],
  [
    'overtime',
    '下班只想打陀螺不想加班的松山阿哲',
    'TPE',
    ['METAL', 'OLD'],
    getNearbyPosition(4200, 48),
  ],
  ['yonghe', '永和豆漿王', 'NWT', ['X', 'METAL'], getNearbyPosition(4000, 212)],
  ['dragoon', '青龍使者', 'TPE', ['OLD'], getNearbyPosition(4100, 20)],
  ['pudding', '布丁爸', 'TPE', ['WOOD', 'X'], getNearbyPosition(2100, 290)],
  ['mantou', '饅頭', 'TPE', ['X', 'BURST'], getNearbyPosition(4300, 160)],
  ['leo', 'Leo獅子丸', 'TPE', ['METAL'], getNearbyPosition(4100, 156)],
  ['sanchong', '三重鐵陀螺', 'NWT', ['METAL', 'WOOD'], getNearbyPosition(4200, 286)],

  // The rest of Taipei and New Taipei.
  ['xiaohu', '北投小虎', 'TPE', ['BURST', 'X'], { lat: 25.134, lng: 121.501 }],
  ['tianmu', '天母阿光', 'TPE', ['X'], { lat: 25.117, lng: 121.531 }],
  ['shilin', '士林大雞排', 'TPE', ['BURST', 'METAL'], { lat: 25.093, lng: 121.525 }],
  ['neihu', '內湖工程師', 'TPE', ['X', 'OLD'], { lat: 25.08, lng: 121.59 }],
  ['dahu', '大湖飛鷹', 'TPE', ['METAL'], { lat: 25.084, lng: 121.603 }],
  ['nangang', '南港小鋼砲', 'TPE', ['METAL', 'X'], { lat: 25.054, lng: 121.606 }],
  ['houshanpi', '後山埤阿杰', 'TPE', ['BURST'], { lat: 25.045, lng: 121.587 }],
  ['muzha', '木柵貓空', 'TPE', ['WOOD', 'OLD'], { lat: 24.988, lng: 121.573 }],
  ['shipai', '石牌Ivy', 'TPE', ['X', 'BURST'], { lat: 25.114, lng: 121.515 }],
  ['banqiao', '板橋爆裂哥', 'NWT', ['BURST', 'X'], { lat: 25.014, lng: 121.463 }],
  ['fuzhong', '府中小胖', 'NWT', ['X'], { lat: 25.008, lng: 121.459 }],
  ['xinzhuang', '新莊阿德', 'NWT', ['METAL', 'BURST'], { lat: 25.036, lng: 121.451 }],
  ['luzhou', '蘆洲切仔麵', 'NWT', ['OLD', 'METAL'], { lat: 25.086, lng: 121.473 }],
  ['xindian', '碧潭天鵝船', 'NWT', ['X', 'WOOD'], { lat: 24.959, lng: 121.539 }],
  ['qizhang', '七張小七', 'NWT', ['BURST'], { lat: 24.975, lng: 121.543 }],
  ['xizhi', '汐止雨神', 'NWT', ['METAL', 'X'], { lat: 25.066, lng: 121.657 }],
  ['tamsui', '淡水阿給', 'NWT', ['OLD', 'X'], { lat: 25.169, lng: 121.445 }],
  ['tucheng', '土城Ken', 'NWT', ['X', 'BURST'], { lat: 24.973, lng: 121.444 }],
  ['sanxia', '三峽金牛角', 'NWT', ['WOOD'], { lat: 24.934, lng: 121.371 }],
  ['linkou', '林口霧中轉', 'NWT', ['BURST', 'OLD'], { lat: 25.077, lng: 121.376 }],
  ['shulin', '樹林小葉', 'NWT', ['X'], { lat: 24.991, lng: 121.424 }],
  ['zhonghe', '中和阿嬤的孫', 'NWT', ['WOOD', 'METAL'], { lat: 24.994, lng: 121.484 }],
  ['yingge', '鶯歌陶陀', 'NWT', ['WOOD', 'BURST'], { lat: 24.954, lng: 121.354 }],

  // Every other county.
  ['keelung', '廟口營養三明治', 'KEE', ['X', 'BURST'], { lat: 25.128, lng: 121.743 }],
  ['daxi', '大溪陀螺王', 'TAO', ['WOOD', 'OLD'], { lat: 24.884, lng: 121.287 }],
  ['zhongli', '中壢阿文', 'TAO', ['X', 'METAL'], { lat: 24.954, lng: 121.225 }],
  ['fengcheng', '風城貢丸', 'HSZ', ['METAL', 'X'], { lat: 24.804, lng: 120.969 }],
  ['zhubei', '竹北奶爸', 'HSQ', ['X'], { lat: 24.827, lng: 121.013 }],
  ['sanyi', '三義木雕手', 'MIA', ['WOOD'], { lat: 24.413, lng: 120.766 }],
  ['fengjia', '逢甲小霸王', 'TXG', ['X', 'BURST'], { lat: 24.176, lng: 120.646 }],
  ['taiyang', '太陽餅', 'TXG', ['BURST', 'METAL'], { lat: 24.141, lng: 120.683 }],
  ['yizhong', '一中街阿銘', 'TXG', ['METAL', 'OLD'], { lat: 24.15, lng: 120.686 }],
  ['qinmei', '勤美Momo', 'TXG', ['X'], { lat: 24.152, lng: 120.663 }],
  ['lukang', '鹿港小鎮', 'CHA', ['OLD', 'WOOD'], { lat: 24.057, lng: 120.435 }],
  ['puli', '埔里阿山', 'NAN', ['BURST'], { lat: 23.966, lng: 120.968 }],
  ['douliu', '斗六阿弟仔', 'YUN', ['X', 'METAL'], { lat: 23.711, lng: 120.542 }],
  ['turkey', '火雞肉飯加蛋', 'CYI', ['BURST', 'X'], { lat: 23.48, lng: 120.449 }],
  ['minxiong', '民雄鳳梨', 'CYQ', ['OLD'], { lat: 23.553, lng: 120.429 }],
  ['fucheng', '府城全糖', 'TNN', ['X', 'BURST', 'OLD'], { lat: 22.997, lng: 120.203 }],
  ['anping', '安平劍獅', 'TNN', ['METAL', 'WOOD'], { lat: 23.001, lng: 120.161 }],
  ['gangdu', '港都暴風', 'KHH', ['BURST', 'X', 'METAL'], { lat: 22.624, lng: 120.301 }],
  ['zuoying', '左營小蓮', 'KHH', ['X'], { lat: 22.679, lng: 120.295 }],
  ['kenting', '墾丁落山風', 'PIF', ['METAL'], { lat: 21.946, lng: 120.798 }],
  ['sanxing', '三星蔥油餅', 'ILA', ['BURST', 'WOOD'], { lat: 24.667, lng: 121.653 }],
  ['huilan', '洄瀾麻糬', 'HUA', ['OLD', 'X'], { lat: 23.977, lng: 121.605 }],
  ['chishang', '池上便當', 'TTT', ['WOOD', 'X'], { lat: 23.122, lng: 121.219 }],
  ['penghu', '澎湖仙人掌', 'PEN', ['BURST'], { lat: 23.566, lng: 119.566 }],
  ['kinmen', '金門風獅爺', 'KIN', ['METAL', 'OLD'], { lat: 24.433, lng: 118.318 }],
  ['matsu', '馬祖藍眼淚', 'LIE', ['X'], { lat: 26.157, lng: 119.951 }],
];

export function getDemoPlayerId(key) {
  return `demo-player-${key}`;
}

export const DEMO_PLAYERS = PLAYER_ROWS.map(([key, nickname, county, generations, position]) => ({
  id: getDemoPlayerId(key),
  nickname,
  county,
  generations,
  position,
}));
