import assert from 'node:assert/strict';
import {readSheet} from 'read-excel-file/node';
import {cardShow} from '../../server/testing/cards.js';
import {button, downloadBy, showSection} from '../steps/cards.js';
import {openAs} from '../steps/chat.js';
import {field, pngFile, upload} from '../steps/stands.js';
import {
  assertAccessible,
  journey,
  screenshot,
  see,
  seeNo,
} from '../support/index.js';

const JURGEN = {
  title: 'Head of Purchasing',
  company: 'Groß & Söhne',
  phone: '+971 50 123 4567',
  website: 'gross.example',
};

async function check(page, name) {
  await assertAccessible(page);
  await screenshot(page, `cards-${name}`);
}

journey(
  'a visitor fills in their card, swaps by a typed code and takes the contact home',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    const ana = await show.visitor('Ana');
    const jurgen = await show.visitor('Jürgen Groß', JURGEN);
    const page = await openAs(openPage, show, ana, 'networking');

    await button(page, 'Edit card').click();
    await field(page, 'Name').fill('Ana Ferreira');
    await field(page, 'Job title').fill('Interior architect');
    await field(page, 'Company').fill('Casa Clara');
    await field(page, 'Phone').fill('ring me');
    await upload(page, 'Photo', await pngFile());
    await button(page, 'Save card').click();
    await see(page, 'Enter a number such as');
    await check(page, 'editor');
    await field(page, 'Phone').fill('+351 21 123 4567');
    await button(page, 'Save card').click();
    await page.getByRole('heading', {name: 'Ana Ferreira'}).waitFor();
    await seeNo(page, 'Card saved');
    await check(page, 'own');
    const own = await downloadBy(page, 'Share vCard');
    assert.equal(own.name, 'Ana Ferreira.vcf');
    assert.match(
      own.bytes.toString(),
      /TEL;TYPE=WORK:\+351 21 123 4567[^]*PHOTO/,
    );
    await page.getByRole('switch', {name: /Give my card/}).click();
    await page
      .getByRole('switch', {name: /Give my card/, checked: true})
      .waitFor();
    await check(page, 'sharing');

    await showSection(page, 'Scan/Swap');
    await button(page, 'Scan a QR code').click();
    await see(page, /ype the code below/);
    await field(page, 'Or type their code').fill(await ana.code());
    await button(page, 'Swap cards').click();
    await see(page, 'This is your own code');
    await check(page, 'swap');
    await field(page, 'Or type their code').fill(
      ` ${(await jurgen.code()).toLowerCase()}`,
    );
    await page.keyboard.press('Enter');
    await field(page, 'Private note').fill('Wants the spring catalogue');
    await button(page, 'Save note').click();
    await see(page, 'Note saved');
    await jurgen.edit({title: 'Managing Director'});
    await see(page, 'Managing Director');
    await seeNo(page, 'Note saved');
    await page
      .getByRole('heading', {name: 'Jürgen Groß'})
      .scrollIntoViewIfNeeded();
    await check(page, 'contact');

    await button(page, 'Back').click();
    await showSection(page, 'Contacts');
    await page.getByLabel('Search contacts and notes').fill('catalogue');
    await button(page, /Jürgen Groß/).waitFor();
    await check(page, 'contacts');
    await button(page, 'Export contacts').click();
    await check(page, 'export');
    const {bytes} = await downloadBy(page, /^vCard/);
    assert.match(
      bytes.toString(),
      /FN:Jürgen Groß[^]*NOTE:Wants the spring catalogue/,
    );
  },
);

journey(
  'a request at a stand becomes a lead that the team qualifies and exports',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    const staff = await show.stand('Lumen Works', 'Sam Lindqvist');
    const jurgen = await show.visitor('Jürgen Groß', JURGEN);
    const taro = await show.visitor('山田 太郎', {
      company: '株式会社ひかり',
      shareOnVisit: true,
    });
    await taro.visit(staff);
    await jurgen.view(
      await staff.must('POST', `${staff.stand}/products`, {
        name: 'Arc floor lamp',
      }),
    );
    const desk = await openAs(
      openPage,
      show,
      staff,
      'networking?section=swap',
      {viewport: 'desk'},
    );
    const phone = await openAs(
      openPage,
      show,
      jurgen,
      `stands/${staff.exhibitorId}`,
    );

    await button(phone, 'Swap card').click();
    await check(phone, 'ask');
    await button(phone, 'Send request').click();
    await button(phone, 'Requested').waitFor();
    await see(desk, 'To your stand');
    await check(desk, 'request-desk');
    await button(desk, 'Accept: Jürgen Groß').click();
    await button(phone, 'View card').click();
    await phone.getByRole('heading', {name: 'Sam Lindqvist'}).waitFor();

    await showSection(desk, 'My card');
    await desk.getByRole('img', {name: 'QR code of your card'}).waitFor();
    await check(desk, 'own-desk');
    await showSection(desk, 'Contacts');
    await button(desk, /^Leads/).click();
    await see(desk, '2 leads');
    await button(desk, /Jürgen Groß.*Stand request/).click();
    await see(desk, 'Arc floor lamp');
    await desk.getByRole('radio', {name: '4 of 5 stars'}).click();
    await field(desk, 'Tags').fill('Retail, Gulf');
    await button(desk, /^Owner/).click();
    await desk.getByRole('radio', {name: 'Sam Lindqvist'}).click();
    await field(desk, 'Team note').fill('Send a quote');
    await button(desk, 'Save lead').click();
    await see(desk, 'Lead saved');
    await check(desk, 'lead-desk');

    await button(desk, 'Back').click();
    await see(desk, 'Gulf');
    await check(desk, 'leads-desk');
    await desk.setViewportSize({width: 390, height: 844});
    await seeNo(desk, 'Lead saved');
    await check(desk, 'leads');
    await button(desk, 'Filter and sort').click();
    await desk.getByRole('radio', {name: 'Retail'}).click();
    await check(desk, 'filters');
    await button(desk, 'Show leads').click();
    await seeNo(desk, '山田 太郎');
    await button(desk, 'Export leads').click();
    const [headings, ...rows] = await readSheet(
      (await downloadBy(desk, /^Excel workbook/)).bytes,
    );
    assert.deepEqual(
      rows.map(row =>
        ['Name', 'Rating', 'Tags', 'Owner', 'Team note'].map(
          name => row[headings.indexOf(name)],
        ),
      ),
      [['Jürgen Groß', 4, 'Retail; Gulf', 'Sam Lindqvist', 'Send a quote']],
    );
  },
);

journey(
  'interests bring suggestions, and a contact from the directory can be sent a card',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    const {id} = await show.organiser.must('POST', `${show.path}/categories`, {
      name: 'Lighting',
    });
    await show.stand('Lumen Works', 'Sam Lindqvist', {category: id});
    const jurgen = await show.visitor('Jürgen Groß', {
      ...JURGEN,
      listed: true,
      interests: [id],
    });
    const page = await openAs(
      openPage,
      show,
      await show.visitor('Ana Ferreira', {title: 'Architect'}),
      'networking?section=swap',
    );

    await button(page, /^Find people/).click();
    await button(page, /^Pick your interests/).click();
    await page.getByRole('checkbox', {name: 'Lighting'}).click();
    await button(page, 'Save interests').click();
    for (const reason of ['Stand in', 'Exhibits in', 'Also interested in']) {
      await see(page, `${reason} Lighting`);
    }
    await check(page, 'directory');
    await button(page, 'List me').click();
    await seeNo(page, 'You are not listed');
    await page.getByLabel('Name, job title or company').fill('sohne');
    await seeNo(page, 'Sam Lindqvist');
    await button(page, 'Swap card: Jürgen Groß').click();
    await button(page, 'Send request').click();
    await button(page, 'Requested: Jürgen Groß').waitFor();
    const [request] = (await jurgen.does('GET', '/swaps')).incoming;
    await jurgen.does('POST', `/swaps/${request.id}/accept`);

    await button(page, 'View card: Jürgen Groß').click();
    await button(page, /^Chat$/).click();
    await button(page, 'Attach').click();
    await button(page, 'My card').click();
    await button(page, 'Send card').click();
    await button(page, /Ana Ferreira.*Architect/).waitFor();
    await check(page, 'thread');
  },
);

journey(
  'in Arabic a phone number still reads from its country code',
  async ({server, openPage}) => {
    const show = await cardShow(server);
    const layla = await show.visitor('ليلى الحسن', {
      title: 'مديرة المشتريات',
      phone: '+971 50 123 4567',
    });
    const omar = await show.visitor('عمر خليل', {company: 'وادي الندى'});
    await omar.scan(layla);
    const page = await openAs(openPage, show, omar, `contacts/${layla.id}`, {
      language: 'ar',
    });

    const starts = await page
      .getByText('+971 50 123 4567')
      .evaluate(({firstChild: text}) =>
        ['+', '971', '50', '123', '4567'].map(part => {
          const range = document.createRange();
          range.setStart(text, text.data.indexOf(part));
          range.setEnd(text, text.data.indexOf(part) + part.length);
          return range.getBoundingClientRect().left;
        }),
      );
    assert.deepEqual(
      starts,
      [...new Set(starts)].sort((a, b) => a - b),
    );
    await check(page, 'contact-ar');
    await page.goto(`${show.path}/networking`);
    await page.getByRole('img', {name: 'رمز QR لبطاقتك'}).waitFor();
    await check(page, 'own-ar');
  },
);
