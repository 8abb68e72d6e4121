import {uploadSample} from '../../../server/testing/uploads.js';
import {opening} from '../sweep/opening.js';

export default async function stands({show, visitor, staff, organiser}) {
  const {exhibitorId, stand} = staff;
  await organiser.must('POST', `${show.path}/categories`, {
    name: 'Lighting and control',
    translations: {
      de: {name: 'Beleuchtungssteuerung'},
      ja: {name: '照明と制御'},
    },
  });
  const product = await staff.must('POST', `${stand}/products`, {
    name: 'Height-adjustable pendant lamp',
    description: 'Glass and oak, with a dimmer that remembers its setting.',
    imageUrl: await uploadSample(staff, show.id, 'product'),
    isNew: true,
    launchDate: '2027-09-02',
    translations: {de: {name: 'Höhenverstellbare Pendelleuchte'}},
  });
  const brochure = await staff.must('POST', `${stand}/documents`, {
    title: 'Catalogue and price list for architects',
    fileUrl: await uploadSample(staff, show.id, 'document'),
  });
  await visitor.must('PUT', `${show.path}/saved/exhibitors/${exhibitorId}`);
  await visitor.must('PUT', `${show.path}/saved/products/${product.id}`);
  return [
    {screen: 'Hall'},
    {screen: 'Hall', as: 'staff', state: 'menu', open: opening('events.menu')},
    {screen: 'Stand', params: {exhibitorId}},
    {screen: 'Stand', params: {exhibitorId}, as: 'staff'},
    {screen: 'Product', params: {exhibitorId, productId: product.id}},
    {screen: 'Saved'},
    {screen: 'StandEditor', as: 'staff'},
    {screen: 'ProductEditor', params: {id: product.id}, as: 'staff'},
    {screen: 'DocumentEditor', params: {id: brochure.id}, as: 'staff'},
    {screen: 'console/Stands'},
    {screen: 'console/Categories'},
  ];
}
