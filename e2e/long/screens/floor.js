const showIn3d = async (page, t) => {
  await page.getByRole('button', {name: t('stands.stand.showInHall')}).click();
  await page
    .getByRole('button', {name: t('stands.floor.overview')})
    .waitFor({timeout: 120_000});
};

// Reached from a stand, since the Hall's own switch would be remembered for the screens that follow.
export default async function floor({staff}) {
  return [
    {
      screen: 'Stand',
      params: {exhibitorId: staff.exhibitorId},
      state: 'floor',
      open: showIn3d,
    },
  ];
}
