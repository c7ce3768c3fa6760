import { randomUUID } from 'node:crypto';
import { request } from 'undici';

/** The server's own list of routes, each with the JSON schemas of what it takes. */
export async function routesOf(club) {
  const { paths } = (await club.anonymous.get('/openapi.json')).body;
  return Object.entries(paths)
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => {
        const inQuery = (operation.parameters ?? []).filter(
          (parameter) => parameter.in === 'query',
        );
        return {
          name: `${path} ${method.toUpperCase()}`,
          method: method.toUpperCase(),
          path,
          roles: operation['x-roles'],
          body: operation.requestBody?.content['application/json']?.schema,
          query: {
            type: 'object',
            properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
            required: inQuery.filter(({ required }) => required).map(({ name }) => name),
          },
        };
      }),
    )
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}

/** A value that the schema accepts, with `id` wherever an id can go. */
export function sample(schema, id?: string) {
  if (!schema) return undefined;
  const choice = schema.anyOf ?? schema.oneOf;
  if (choice) return sample(choice[0], id);
  if (schema.enum) return schema.enum[0];
  const soon = new Date(Date.now() + 2 * 86_400_000).toISOString();
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(
            ([name, inner]) =>
              schema.required?.includes(name) || (id && (inner.items ?? inner).format === 'uuid'),
          )
          .map(([name, inner]) => [name, sample(inner, id)]),
      );
    case 'array':
      return [sample(schema.items, id)];
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default: {
      const byFormat = {
        uuid: id ?? randomUUID(),
        email: 'someone@test.example',
        date: soon.slice(0, 10),
        'date-time': soon,
      };
      const fits = (text) => new RegExp(schema.pattern ?? '', 'u').test(text);
      return byFormat[schema.format] ?? ['Some plain text', '10:00', '123456'].find(fits);
    }
  }
}

export async function send(
  club,
  person,
  route,
  { id = randomUUID(), query = {}, body = undefined } = {},
) {
  const path = route.path.replace(/\{\w+\}/g, encodeURIComponent(id));
  const answer = await request(`${club.url}${path}?${new URLSearchParams(query)}`, {
    method: route.method,
    headers: {
      'content-type': 'application/json',
      ...(person && { authorization: `Bearer ${person.accessToken()}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: answer.statusCode, text: await answer.body.text() };
}
