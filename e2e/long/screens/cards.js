export default async function cards({show, visitor, staff}) {
  const at = path => show.path + path;
  await visitor.must('PUT', at('/card'), {
    title: 'Head of Purchasing (MENA)',
    phone: '+971 50 123 4567',
    website: 'al-shammari-interiors.example.com',
    listed: true,
  });
  const {code} = await staff.must('POST', at('/card/code'));
  await visitor.must('POST', at('/swaps'), {code});
  const asker = await show.join('visitor', {
    name: '山田 太郎',
    company: '青葉照明株式会社',
  });
  await asker.must('POST', at('/swaps'), {toUserId: visitor.id});
  const params = {userId: visitor.id};
  return [
    ...['card', 'swap', 'contacts'].map(section => ({
      screen: 'Networking',
      state: section,
      params: {section},
    })),
    {screen: 'CardEditor'},
    {screen: 'Directory'},
    {screen: 'Contact', params, as: 'staff'},
    {screen: 'Leads', as: 'staff'},
    {screen: 'Lead', params, as: 'staff'},
  ];
}
