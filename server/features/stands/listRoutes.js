import {route} from '../../core/routes.js';

/** The routes that add to, change and delete from a `list` of products, documents or categories. */
export const listRoutes = (
  path,
  list,
  {access, noun, newInput, changeInput, reply},
) => [
  route(
    `POST ${path}`,
    {access, summary: `Add a ${noun}`, body: newInput, reply},
    ({caller, body}) => list.create(caller, body),
  ),
  route(
    `PATCH ${path}/:id`,
    {access, summary: `Change a ${noun}`, body: changeInput, reply},
    ({caller, params, body}) => list.update(caller, params.id, body),
  ),
  route(
    `DELETE ${path}/:id`,
    {access, summary: `Delete a ${noun}`},
    ({caller, params}) => list.remove(caller, params.id),
  ),
];
