export default async function announcements({show, organiser}) {
  await organiser.must('POST', `${show.path}/announcements`, {
    title: 'The opening keynote moves to the afternoon',
    text: 'Our speaker is delayed. The hall stays open, and your meetings are unchanged.',
    audience: 'visitor',
    translations: {
      de: {title: 'Die Eröffnungsrede findet am Nachmittag statt'},
    },
  });
  return [
    {screen: 'Announcements'},
    {screen: 'console/Announcements'},
    {
      screen: 'console/Announcements',
      state: 'writing',
      async open(page, t) {
        await page
          .getByRole('button', {name: t('console:announcements.write')})
          .click();
        await page
          .getByRole('button', {name: t('console:announcements.send')})
          .waitFor();
      },
    },
    {screen: 'console/FloorPlan'},
  ];
}
