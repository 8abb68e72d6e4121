import {
  documentChangeInput,
  draftInput,
  newDocumentInput,
  newProductInput,
  productChangeInput,
  productOrderInput,
  publishInput,
} from '@exhibition/rules/stands';
import {page} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {listRoutes} from './listRoutes.js';
import {document, draft, product} from './shapes.js';

const STAND = '/events/:eventId/exhibitors/:exhibitorId';
const access = 'standStaff';

export const buildingRoutes = ({stands}) => [
  route(
    `GET ${STAND}/draft`,
    {access, summary: 'Read and preview the draft', reply: draft},
    ({caller}) => stands.preview(caller),
  ),
  route(
    `PUT ${STAND}/draft`,
    {access, summary: 'Save the draft', body: draftInput, reply: draft},
    ({caller, body}) => stands.drafts.save(caller, body).then(stands.whole),
  ),
  route(
    `POST ${STAND}/publish`,
    {
      access,
      summary: 'Show the draft to visitors',
      body: publishInput,
      reply: draft,
    },
    ({caller, body}) => stands.drafts.publish(caller, body).then(stands.whole),
  ),
  route(
    `POST ${STAND}/unpublish`,
    {access, summary: 'Take the stand out of the hall', reply: draft},
    ({caller}) => stands.drafts.unpublish(caller).then(stands.whole),
  ),
  route(
    `PUT ${STAND}/products/order`,
    {
      access,
      summary: 'Put the products in order',
      body: productOrderInput,
      reply: page(product),
    },
    async ({caller, body}) => ({
      items: await stands.products.reorder(caller, body.productIds),
    }),
  ),
  ...listRoutes(`${STAND}/products`, stands.products, {
    access,
    noun: 'product',
    newInput: newProductInput,
    changeInput: productChangeInput,
    reply: product,
  }),
  ...listRoutes(`${STAND}/documents`, stands.documents, {
    access,
    noun: 'document',
    newInput: newDocumentInput,
    changeInput: documentChangeInput,
    reply: document,
  }),
];
