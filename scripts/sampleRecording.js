// Makes the sample show's talk and its captions: `node scripts/sampleRecording.js`.
// It needs an ffmpeg with libx264 and flite, whose synthetic voice reads the lines.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {writeCaptions} from '../server/features/streams/captionFile.js';

const TARGET = new URL('../server/features/streams/sample/', import.meta.url);
const SECONDS_EACH = 6;
const [NAVY, RAISED, PALE, GOLD] = ['#1E2B4F', '#41547A', '#A9BBDD', '#FFD700'];

const glow = shape => `<path d="${shape}" fill="${GOLD}" opacity=".22"/>`;
const shade = (x, y) => `<path d="M${x} ${y}h44l14 40h-72z" fill="${GOLD}"/>`;
const rod = (x, y, length) =>
  `<rect x="${x}" y="${y}" width="4" height="${length}" fill="${PALE}"/>`;

const LAMPS = {
  ceiling:
    glow('M676 150h72l110 290h-292z') + rod(710, 70, 40) + shade(690, 110),
  wall:
    glow('M858 200l42 -130h-190zM858 240l42 110h-170z') +
    `<rect x="846" y="198" width="24" height="44" rx="6" fill="${GOLD}"/>`,
  reading:
    glow('M530 280h72l90 160h-192z') + rod(564, 280, 160) + shade(544, 240),
};

const SLIDES = [
  {
    heading: ['Light for', 'small rooms'],
    lamps: [],
    en: 'Welcome. Three layers of light make a small room feel larger.',
    de: 'Willkommen. Drei Lichtebenen lassen einen kleinen Raum größer wirken.',
    ar: 'أهلًا بكم. ثلاث طبقات من الضوء تجعل الغرفة الصغيرة تبدو أوسع.',
    ja: 'ようこそ。3層の光で、小さな部屋も広く感じられます。',
  },
  {
    heading: ['1. Start soft', 'overhead'],
    lamps: ['ceiling'],
    en: 'First, keep the ceiling light soft, and put it on a dimmer.',
    de: 'Erstens: Halten Sie das Deckenlicht sanft und dimmbar.',
    ar: 'أولًا، اجعل ضوء السقف ناعمًا وقابلًا للتعتيم.',
    ja: 'まず、天井の光はやわらかくし、調光できるようにします。',
  },
  {
    heading: ['2. Light', 'the walls'],
    lamps: ['ceiling', 'wall'],
    en: 'Second, light the walls. A bright wall seems further away.',
    de: 'Zweitens: Beleuchten Sie die Wände. Eine helle Wand wirkt weiter entfernt.',
    ar: 'ثانيًا، أضئ الجدران، فالجدار المضاء يبدو أبعد.',
    ja: '次に、壁を照らします。明るい壁は遠くに見えます。',
  },
  {
    heading: ['3. A lamp where', 'you read'],
    lamps: ['ceiling', 'wall', 'reading'],
    en: 'Third, add one good lamp wherever you read or work.',
    de: 'Drittens: Stellen Sie eine gute Leuchte dorthin, wo Sie lesen oder arbeiten.',
    ar: 'ثالثًا، ضع مصباحًا جيدًا حيث تقرأ أو تعمل.',
    ja: '最後に、読書や作業をする場所に良いランプを1つ置きます。',
  },
  {
    heading: ['Thank you'],
    lamps: ['ceiling', 'wall', 'reading'],
    en: 'Thank you. Come and see the lighting stands in the hall.',
    de: 'Vielen Dank. Besuchen Sie die Leuchtenstände in der Halle.',
    ar: 'شكرًا لكم. زوروا أجنحة الإضاءة في القاعة.',
    ja: 'ありがとうございました。ホールの照明ブースにもお越しください。',
  },
];

const drawing = ({heading, lamps}) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <rect width="960" height="540" fill="${NAVY}"/>
    <rect x="500" y="70" width="400" height="370" fill="#2C3D5B"/>
    <path d="M640 430v-70a14 14 0 0 1 14-14h150a14 14 0 0 1 14 14v70z" fill="${RAISED}"/>
    <path d="M622 440v-52h26v22h162v-22h26v52z" fill="${PALE}"/>
    ${lamps.map(name => LAMPS[name]).join('')}
    <rect x="60" y="176" width="64" height="8" fill="${GOLD}"/>
    <text y="190" fill="#fff" font-family="sans-serif" font-size="44" font-weight="bold">
      ${heading.map(line => `<tspan x="60" dy="60">${line}</tspan>`).join('')}
    </text>
  </svg>`;

const scratch = await fs.mkdtemp(path.join(os.tmpdir(), 'sample-talk-'));
for (const [index, slide] of SLIDES.entries()) {
  await sharp(Buffer.from(drawing(slide))).toFile(`${scratch}/${index}.png`);
  await fs.writeFile(`${scratch}/${index}.txt`, slide.en);
}

const sound = SLIDES.map(
  (_, index) =>
    `flite=textfile=${index}.txt:voice=slt,adelay=400,apad=whole_dur=${SECONDS_EACH}[line${index}];`,
).join('');
const lines = SLIDES.map((_, index) => `[line${index}]`).join('');
const options = [
  `-v error -framerate 1/${SECONDS_EACH} -i %d.png`,
  `-filter_complex ${sound}${lines}concat=n=${SLIDES.length}:v=0:a=1`,
  `-r 10 -t ${SLIDES.length * SECONDS_EACH} -pix_fmt yuv420p`,
  '-c:v libx264 -tune stillimage -crf 24 -g 20 -sc_threshold 0 -bf 0',
  '-c:a aac -ar 24000 -b:a 32k -map_metadata -1 talk.mp4',
];
execFileSync('ffmpeg', options.join(' ').split(' '), {cwd: scratch});
await fs.copyFile(`${scratch}/talk.mp4`, new URL('talk.mp4', TARGET));
await fs.rm(scratch, {recursive: true});

for (const language of ['en', 'de', 'ar', 'ja']) {
  const cues = SLIDES.map((slide, index) => ({
    startMs: index * SECONDS_EACH * 1000 + 400,
    endMs: (index + 1) * SECONDS_EACH * 1000 - 200,
    text: slide[language],
  }));
  await fs.writeFile(new URL(`${language}.vtt`, TARGET), writeCaptions(cues));
}
