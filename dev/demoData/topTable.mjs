// Columns: name, partsText, artwork, hue rotation in degrees.
const TOP_ROWS_BY_GENERATION = {
  X: [
    [
      '蒼藍疾風',
      '上蓋：蒼龍神劍\n固鎖：3-60\n軸心：F 平軸\n斜射開局，第一圈就要咬到軌道。',
      'top-x',
      0,
    ],
    ['赤紅之翼', '上蓋：鳳凰飛翼\n固鎖：9-60\n軸心：GF 齒輪平軸', 'top-x-red', 0],
    ['翠綠堡壘', '上蓋：騎士重盾\n固鎖：3-80\n軸心：N 針軸', 'top-x-green', 0],
    ['紫電魔杖', '上蓋：魔導神杖\n固鎖：5-70\n軸心：DB 圓盤球軸', 'top-x', 70],
    ['黃金鯊鰭', '上蓋：鮫鯊鋒鰭\n固鎖：3-60\n軸心：LF 低平軸', 'top-x-red', 60],
  ],
  BURST: [
    ['烈焰獅王', '結晶輪盤：烈焰獅王\n鋼鐵輪盤：7 Glaive\n軸心：Xtreme', 'top-burst', 0],
    ['深海戰神', '結晶輪盤：勝利戰神\n鋼鐵輪盤：Boost\n軸心：Variable', 'top-burst-blue', 0],
    ['暗夜邪龍', '結晶輪盤：吸收魔龍（左迴旋）\n鋼鐵輪盤：8\n軸心：Nothing', 'top-burst', 260],
  ],
  METAL: [
    ['銀河守衛', '紋章：天馬\n鋼鐵戰輪：Galaxy\n軸環：W105\n軸底：R2F', 'top-metal', 0],
    ['大地天鷹', '紋章：天鷹\n鋼鐵戰輪：Earth\n軸環：145\n軸底：WD', 'top-metal', 120],
  ],
  OLD: [
    [
      '初代青龍',
      '攻擊環：十字青龍\n重心盤：八角重型\n底盤：風暴平軸\n國小在文具店買的，貼紙還在。',
      'top-old',
      0,
    ],
    ['銀牙白虎', '攻擊環：虎爪\n重心盤：十角平衡\n底盤：金屬變速軸', 'top-old', 150],
  ],
  WOOD: [
    ['阿公的干樂', '木材：芭樂木，手工車製\n軸釘：鐵釘\n繩子：棉繩 150 公分', 'top-wood', 0],
    ['大溪樟木陀螺', '木材：樟木\n軸釘：不鏽鋼圓頭\n繩子：尼龍繩 180 公分', 'top-wood', 15],
  ],
};

export const TOPS_BY_GENERATION = Object.fromEntries(
  Object.entries(TOP_ROWS_BY_GENERATION).map(([generation, rows]) => [
    generation,
    rows.map(([name, partsText, artworkName, hueDegrees]) => ({
      fields: { name, generation, partsText },
      photo: { artworkName, hueDegrees },
    })),
  ]),
);

/** The main test login's collection: the three pinned tops, then the others, newest first. */
export const FEATURED_TOP_NAMES = [
  '蒼藍疾風',
  '烈焰獅王',
  '阿公的干樂',
  '赤紅之翼',
  '銀河守衛',
  '初代青龍',
  '翠綠堡壘',
  '深海戰神',
  '紫電魔杖',
  '暗夜邪龍',
  '黃金鯊鰭',
  '大地天鷹',
];
