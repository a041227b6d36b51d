import type {MascotTrigger} from '../lib/Domain/entities';
import type {MascotMessage} from '../lib/Domain/mascot';

const defineMessages = (
  trigger: MascotTrigger,
  texts: [textEn: string, textJa: string][],
): MascotMessage[] =>
  texts.map(([textEn, textJa], index) => ({
    id: `${trigger}-${index + 1}`,
    trigger,
    textEn,
    textJa,
  }));

// A message must be true in every state that its trigger covers. For example,
// `noWork` also shows after earlier works, and `onTrack` also shows on a day off.
export const mascotMessages: MascotMessage[] = [
  ...defineMessages('noWork', [
    ['What shall we make?', 'なにを作ろうか？'],
    ['Got an idea in mind?', '作りたいもの、ある？'],
    ['My pen is ready!', 'ペンの準備はばっちり！'],
    ['Let’s plan something new', '新しい予定を立てよう'],
    ['Any events coming up?', '出たいイベントはある？'],
    ['It all starts with a title', 'まずはタイトルから！'],
  ]),
  ...defineMessages('onTrack', [
    [
      'Right on schedule. Rest your wrist a little!',
      '予定どおりだよ。手首も休ませてね。',
    ],
    [
      'A little at a time. That’s how things get made.',
      '少しずつで大丈夫。それが完成への近道だよ。',
    ],
    [
      'The plan is holding. Fancy a quick stretch?',
      '計画は順調。軽くストレッチしようか。',
    ],
    [
      'Nothing is overdue. A good moment to back up your files.',
      '遅れはなし。今のうちに原稿をバックアップしよう。',
    ],
    [
      'A steady pace. Keep a drink within reach.',
      'いいペース。飲み物も忘れずにね。',
    ],
    [
      'We’re on course. Have a peek at what’s next.',
      '順調だよ。次の工程もちらっと見ておこう。',
    ],
  ]),
  ...defineMessages('dueToday', [
    [
      'A step wraps up today. Let’s start with that one.',
      '今日までの工程があるよ。まずはそこから。',
    ],
    [
      'Something is due today. Pick the smallest piece first.',
      '今日が区切りの日。小さいところから片づけよう。',
    ],
    [
      'Headband on! There’s a step to finish today.',
      'ハチマキ装着！今日仕上げる工程があるよ。',
    ],
    [
      'A step ends today. Try one 25-minute stretch.',
      '今日までの工程、まず25分だけやってみよう。',
    ],
    [
      'Due today: finish it first, polish it later.',
      '今日までの工程は、まず最後まで。こだわるのはその後！',
    ],
    [
      'It’s a step’s last day. Jot down what’s left.',
      '今日が最終日の工程があるよ。残りを書き出してみよう。',
    ],
  ]),
  ...defineMessages('behind', [
    [
      'We’re behind the plan. Let’s rework it together.',
      '予定より遅れてるみたい。一緒に立て直そう。',
    ],
    [
      'Plans slip. Have some tea, then let’s look at the dates.',
      '予定はずれるもの。お茶を飲んだら日程を見直そう。',
    ],
    [
      'The numbers don’t fit right now. Let’s see our options.',
      '今のままだと少し厳しそう。できる手を見てみよう。',
    ],
    [
      'We’ve fallen behind. One small piece is a good start.',
      '遅れが出ているよ。小さなひとつから始めよう。',
    ],
    [
      'The plan needs adjusting. Your sleep stays in it.',
      '計画の調整が必要だね。睡眠は削らずにいこう。',
    ],
    [
      'More is left than we planned. Shall we replan from today?',
      '残りが予定より多いね。今日から組み直そうか。',
    ],
  ]),
  ...defineMessages('stepDone', [
    ['One more step done!', '工程がひとつ終わったよ！'],
    ['Done! Time for a stretch.', '完了！ひと息つこう。'],
    ['That ring is full. Lovely!', 'リングが一周したよ！'],
    ['Step finished. Save your file!', '工程完了！保存も忘れずに。'],
    ['Nicely done!', 'おつかれさま！'],
    ['One step closer!', '完成に一歩近づいたね！'],
  ]),
  ...defineMessages('workDone', [
    ['Finished! Congratulations!', '脱稿おめでとう！'],
    [
      'You made it. Sleep well tonight.',
      'やりきったね。今夜はゆっくり休もう。',
    ],
    ['It’s complete! Treat yourself.', '完成！自分にごほうびをあげよう。'],
    ['Something new exists, thanks to you.', '新しい作品が生まれたよ！'],
    ['All done! Why not share the news?', '脱稿！みんなに報告しようか。'],
    [
      'That’s a wrap. I can’t wait to see it!',
      'おつかれさま！仕上がりが楽しみだね。',
    ],
  ]),
];
