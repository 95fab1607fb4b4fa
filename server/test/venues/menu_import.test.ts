import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBody } from '../support/api_client.ts';
import { startTestServer } from '../support/test_server.ts';
import { createMenuItem, createVenue } from '../support/venue_factories.ts';

const server = await startTestServer();

function requestImport(venue, fileContent, query = {}) {
  return venue.staff
    .post(`/venues/${venue.id}/menu-imports`)
    .query(query)
    .attach('file', Buffer.from(fileContent), 'menu.csv');
}

async function listItems(venue) {
  return (await getBody(venue.staff.get(`/venues/${venue.id}/menu`))).items;
}

async function exportMenu(venue) {
  return (await venue.staff.get(`/venues/${venue.id}/menu-export`)).text;
}

describe('a file as a spreadsheet saves it', () => {
  it.each([
    ['commas', 'category,name,price\nMains,Crêpe,16.99\n'],
    ['semicolons and decimal commas', 'category;name;price\r\nMains;Crêpe;16,99\r\n'],
    ['tabs', 'category\tname\tprice\nMains\tCrêpe\t16.99'],
    ['a byte-order mark and quotes', '\uFEFF"category","name","price"\n"Mains","Crêpe","16,99"\n'],
    ['a currency sign', 'category,name,Price ($)\nMains,Crêpe,$16.99\n'],
    ['other letter case and column order', ' PRICE ,Name,Category\n16.99, Crêpe ,Mains\n'],
    ['a title and empty rows', 'Menu, spring 2027;;\n;;\ncategory;name;price\n\nMains;Crêpe;16,99\n;;\n'],
    ['decomposed accents', 'category,name,price\rMains,Cre\u0302pe,16.99\r'],
    ['an unknown column', 'sku,category,name,price,\nA1,Mains,Crêpe,16.99,\n'],
  ])('gives the same menu with %s', async (_description, fileContent) => {
    const venue = await createVenue(server);
    await getBody(requestImport(venue, fileContent));
    expect(await listItems(venue)).toMatchObject([{ category: 'Mains', name: 'Crêpe', price: 1699, available: true }]);
  });
});

describe('an unusable file', () => {
  it.each([
    ['in Windows-1252', Buffer.from('category,name,price\nMains,Crêpe,5', 'latin1'), 'menu_file_not_utf8'],
    ['without a price column', 'category,name\nMains,Soup', 'menu_file_missing_columns'],
    ['with two price columns', 'category,name,price,Price (large)\nMains,Soup,5,7', 'menu_file_repeated_column'],
    ['of 10,001 rows', `category,name,price\n${'a,b,1\n'.repeat(10_001)}`, 'menu_file_too_large'],
    ['over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 'menu_file_too_large'],
  ])('%s is refused with its cause', async (_description, fileContent, expectedCode) => {
    expect((await requestImport(await createVenue(server), fileContent)).body.code).toBe(expectedCode);
  });
});

describe('a preview', () => {
  it.each([
    ['Mains,,5,,', 'name', 'missing_value'],
    ['Mains,Stew,1.234,,', 'price', 'ambiguous_price'],
    ['Mains,Stew,ask,,', 'price', 'invalid_price'],
    ['Mains,Stew,5,maybe,', 'available', 'invalid_availability'],
    ['Mains,Stew,5,,Size (2-2): Small', 'options', 'invalid_options'],
    ['mains,SOUP,5,,', 'name', 'duplicate_item'],
    ['Mains,Stew,16,99,', null, 'misaligned_row'],
    ['Mains,"Stew,5,,', null, 'unclosed_quote'],
  ])('reports the row %s at column %s as %s', async (rowText, column, code) => {
    const fileContent = `category,name,price,available,options\nMains,Soup,4,,\n\n${rowText}`;
    const preview = await getBody(requestImport(await createVenue(server), fileContent, { dryRun: true }));
    expect(preview.errors).toMatchObject([{ row: 4, column, code }]);
  });

  it('writes nothing', async () => {
    const venue = await createVenue(server);
    await getBody(requestImport(venue, 'category,name,price\nMains,Soup,4', { dryRun: true }));
    expect(await listItems(venue)).toEqual([]);
  });
});

describe('an import', () => {
  it('writes nothing when one row is invalid', async () => {
    const venue = await createVenue(server);
    await requestImport(venue, 'category,name,price\nMains,Soup,4\nMains,Stew,ask').expect(422);
    expect(await listItems(venue)).toEqual([]);
  });

  it('updates an item, and keeps the fields that the file has no column for', async () => {
    const venue = await createVenue(server);
    const item = await createMenuItem(venue, { description: 'With basil', available: false });
    await getBody(requestImport(venue, 'category,name,price\nMAINS,Margherita,12'));
    expect(await listItems(venue)).toEqual([{ ...item, price: 1200 }]);
  });

  it('adds each item once when it is sent twice at the same time', async () => {
    const venue = await createVenue(server);
    await Promise.all([1, 2].map(() => getBody(requestImport(venue, 'category,name,price\nMains,Soup,4'))));
    expect(await listItems(venue)).toHaveLength(1);
  });

  it('accepts the template', async () => {
    const venue = await createVenue(server);
    const template = await venue.staff.get('/menu-template');
    expect(await getBody(requestImport(venue, template.text))).toMatchObject({ createdCount: 2, errorCount: 0 });
  });

  it('is refused for the staff of another venue', async () => {
    const { staff } = await createVenue(server);
    const response = await requestImport(
      { ...(await createVenue(server)), staff },
      'category,name,price\nMains,Soup,4',
    );
    expect(response.status).toBe(403);
  });
});

describe('an export', () => {
  it('keeps text from running as a formula', async () => {
    const venue = await createVenue(server);
    await createMenuItem(venue, { name: '=SUM(A1)', description: '@home\nsecond line' });
    expect(await exportMenu(venue)).toContain(`Mains,"'=SUM(A1)",10.00,"'@home\nsecond line"`);
  });

  it('imports back unchanged, whatever its text', async () => {
    const text = fc
      .string({ unit: fc.constantFrom(...`aZé9 ,;:|='"\\-+@()\n`), minLength: 1, maxLength: 8 })
      .filter((value) => value.trim() !== '');
    const items = fc.record({
      category: text,
      name: text,
      description: text,
      group: text,
      optionName: text,
      price: fc.nat(500_000),
    });
    const venue = await createVenue(server);
    for (const { group, optionName, ...fields } of fc.sample(items, { seed: 1, numRuns: 60 })) {
      await createMenuItem(venue, {
        ...fields,
        optionGroups: [{ name: group, minSelections: 0, maxSelections: 1 }],
        options: [
          { name: optionName, price: 5 },
          { name: optionName, price: fields.price, group },
        ],
      });
    }
    expect(await getBody(requestImport(venue, await exportMenu(venue)))).toMatchObject({
      unchangedCount: 60,
      changes: [],
    });
  });
});
