// Sends every operation of the OpenAPI file values that are near to valid, and requires an answer below 500.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { featureModules } from '../../src/feature_modules.ts';
import { createOpenApiDocument } from '../../src/openapi.ts';
import { getBody } from '../support/api_client.ts';
import { requestBooking } from '../support/booking_factories.ts';
import { createFriend } from '../support/friend_factories.ts';
import { uploadPhoto } from '../support/media_factories.ts';
import { createScenario, placeOrder } from '../support/order_factories.ts';
import { startTestServer } from '../support/test_server.ts';

const server = await startTestServer();
const openApiDocument = createOpenApiDocument(featureModules);

const REQUESTS_PER_OPERATION = 20;
const AWKWARD_TEXTS = [
  '',
  ' ',
  '\0',
  '\uD800',
  '%',
  '\\',
  "'; --",
  '__proto__',
  '🍕'.repeat(30),
  'x'.repeat(5_000),
  '2027-02-30',
  '0000-01-01',
  '9999-12-31T23:59:59Z',
  'NaN',
];
const awkwardValue = fc.constantFrom(...AWKWARD_TEXTS, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], [null], {});

/** Ids of real resources, by the name of the field or path segment that takes them. */
async function createResourceIds() {
  const scenario = await createScenario(server, {
    customer: { roles: ['courier', 'agent', 'admin'] },
    venue: { acceptsBookings: true },
  });
  const { customer: user, venue, item, address } = scenario;
  await getBody(user.put(`/venues/${venue.id}/staff/${user.id}`));
  const friend = await createFriend(server, user);
  const room = await getBody(user.post('/rooms', { memberIds: [friend.id] }));
  const idByPattern = [
    [/venue/i, venue.id],
    [/item/i, item.id],
    [/address/i, address.id],
    [/room/i, room.id],
    [/group/i, (await getBody(user.post('/group-orders', { roomId: room.id, venueId: venue.id }))).id],
    [/order|split/i, (await placeOrder(scenario)).id],
    [/booking/i, (await getBody(requestBooking(user, venue))).id],
    [/media/i, (await uploadPhoto(user)).id],
  ];
  return { user, getId: (name) => idByPattern.find(([pattern]) => pattern.test(name))?.[1] ?? friend.id };
}

function createValidValue(schema, name, getId) {
  if (schema.$ref)
    return createValidValue(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)], name, getId);
  if (schema.anyOf ?? schema.oneOf)
    return fc.oneof(...(schema.anyOf ?? schema.oneOf).map((variant) => createValidValue(variant, name, getId)));
  if (schema.enum ?? 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.format ?? schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, property]) => [
        key,
        createValue(property, key, getId),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createValue(schema.items, name, getId), { minLength: schema.minItems, maxLength: 2 });
    case 'uuid':
      return fc.constant(getId(name));
    case 'date':
      return fc.constant('2027-03-02');
    case 'date-time':
      return fc.constant('2027-03-02T12:00:00Z');
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? 0, 1, schema.maximum ?? 1000);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constantFrom('UTC', '12:00', 'text');
  }
}

function createValue(schema, name, getId) {
  return fc.oneof(
    { arbitrary: createValidValue(schema, name, getId), weight: 5 },
    { arbitrary: awkwardValue, weight: 1 },
  );
}

function toUrl(pathTemplate, query, getId) {
  const path = pathTemplate
    .replace('{id}', getId(pathTemplate.split('/')[1]))
    .replaceAll(/\{(\w+)\}/g, (_match, name) => getId(name));
  return `${path}?${new URLSearchParams(Object.entries(query).map(([key, value]) => [key, String(value)]))}`;
}

const operations = Object.entries(openApiDocument.paths)
  .filter(([path]) => path !== '/ws')
  .flatMap(([path, methods]) => Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })));

it.each(operations)(
  '$operationId never answers invalid input with a server error',
  async ({ method, path, parameters = [], requestBody }) => {
    const { user, getId } = await createResourceIds();
    const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
    const bodySchema = requestBody?.content['application/json']?.schema;
    const inputs = fc.record({
      query: fc.record(
        Object.fromEntries(queryParameters.map(({ name, schema }) => [name, createValue(schema, name, getId)])),
        {
          requiredKeys: queryParameters.map(({ name }) => name).filter((name) => name !== 'cursor'),
        },
      ),
      body: bodySchema ? createValidValue(bodySchema, 'body', getId) : fc.constant(undefined),
    });
    const requestCount = bodySchema || queryParameters.length > 0 ? REQUESTS_PER_OPERATION : 1;
    const requests = fc
      .sample(inputs, { seed: 1, numRuns: requestCount })
      .map(({ query, body }) => ({ url: toUrl(path, query, getId), body }));
    const malformedUrls = ['1', '%00', '%ff'].map((segment) => ({ url: path.replaceAll(/\{\w+\}/g, segment) }));

    for (const { url, body } of [...malformedUrls, ...requests]) {
      expect((await user[method](url, body)).status, `${url} ${JSON.stringify(body)}`.slice(0, 500)).toBeLessThan(500);
    }
  },
);

it('answers malformed JSON with a problem', async () => {
  const response = await server.anonymous.post('/auth/google').type('json').send('{"idToken":');
  expect([response.type, response.body.code]).toEqual(['application/problem+json', 'validation_failed']);
});

it('names the limit of a JSON body', async () => {
  const response = await server.anonymous.post('/auth/google', { idToken: 'x'.repeat(256 * 1024) });
  expect(response.body).toMatchObject({ status: 413, detail: 'The JSON body exceeds 256 KB' });
});
