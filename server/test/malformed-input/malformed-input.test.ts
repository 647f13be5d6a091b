import { describe, expect, it } from 'vitest';
import { createMember } from '../support/members.js';
import { connectSocket } from '../support/sockets.js';
import { setUpTestApp, testApp } from '../support/test-app.js';
import { SAMPLE_PDF, sendUpload } from '../support/uploads.js';
import { operations, socketEvents, type Field } from './operations.js';
import { createScenario, type Scenario } from './scenario.js';
import { listMalformedValues, MALFORMED_BODIES } from './values.js';

setUpTestApp();

/** An unpaired surrogate becomes the invalid UTF-8 that a client without validation would send. */
function encodeParameter(value: unknown) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return text.split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

function buildBody({ operationId }, entries: [string, unknown][]) {
  if (operationId === 'createUpload') {
    const form = new FormData();
    form.append('file', new Blob([SAMPLE_PDF]), 'order.pdf');
    return form;
  }
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function buildRequest(operation, { member, values }: Scenario) {
  const listEntries = (location: Field['location']) =>
    operation.fields.filter((field) => field.location === location).map(({ name }) => [name, values[name]]);
  const path = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name) => encodeParameter(values[name]));
  const query = listEntries('query')
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return {
    method: operation.method,
    url: `${path}?${query.join('&')}`,
    headers: { authorization: `Bearer ${member.accessToken}` },
    payload: buildBody(operation, listEntries('body')),
  };
}

/** Replaces one field at a time in valid input. `sendInput` resolves with the status code. */
async function checkFields(operationId: string, fields: Field[], sendInput: (scenario: Scenario) => Promise<number>) {
  const isRead = /^(get|list|search)/.test(operationId);
  let scenario = await createScenario(operationId, fields);
  for (const field of fields) {
    const { name } = field;
    for (const value of listMalformedValues(field)) {
      const sendValue = () => sendInput({ ...scenario, values: { ...scenario.values, [name]: value } });
      let statusCode = await sendValue();
      if (statusCode === 429) {
        scenario = await createScenario(operationId, fields);
        statusCode = await sendValue();
      }
      expect.soft(statusCode, `${name} = ${JSON.stringify(value)?.slice(0, 100)}`).toBeLessThan(500);
      if (statusCode < 300 && !isRead) {
        // After a successful write, the next would end early as a repetition or a conflict.
        scenario = await createScenario(operationId, fields);
      }
    }
  }
  expect(await sendInput(await createScenario(operationId, fields)), 'The unchanged input must succeed').toBeLessThan(
    300,
  );
}

it.each(operations)('$operationId answers malformed fields without a 5xx', async (operation) => {
  await checkFields(operation.operationId, operation.fields, async (scenario) => {
    return (await testApp.app.inject(buildRequest(operation, scenario))).statusCode;
  });
});

it.each(operations.filter(({ fields }) => fields.some(({ location }) => location === 'body')))(
  '$operationId refuses malformed and oversized bodies',
  async (operation) => {
    const request = buildRequest(operation, await createScenario(operation.operationId, operation.fields));
    const headers = { ...request.headers, 'content-type': 'application/json' };

    for (const payload of MALFORMED_BODIES) {
      const { statusCode } = await testApp.app.inject({ ...request, headers, payload });

      expect(statusCode, payload.slice(0, 40)).toBeOneOf([400, 413]);
    }
  },
);

describe.each(socketEvents)('socket event $event', ({ event, fields }) => {
  it('answers malformed fields without a 5xx', async () => {
    await checkFields(event, fields, async ({ member, values }) => {
      const socket = await connectSocket(member.accessToken);
      const { error } = await socket.emitWithAck(event, values);
      socket.close();
      return error?.status ?? 200;
    });
  });

  it.each([[null], ['text'], [[]], [Buffer.from('binary')]])('refuses the payload %j', async (payload) => {
    const socket = await connectSocket((await createMember()).accessToken);

    expect((await socket.emitWithAck(event, payload)).error.code).toBe('validation_failed');
  });
});

describe('createUpload', () => {
  const FILE_PART = '--x\r\nContent-Disposition: form-data; name="file"; filename="order.pdf"\r\n\r\ncontent';

  it.each([
    ['no boundary', 'multipart/form-data', FILE_PART],
    ['no parts', 'multipart/form-data; boundary=x', '--x--'],
    ['a truncated part', 'multipart/form-data; boundary=x', FILE_PART],
    ['another media type', 'application/json', '{}'],
  ])('refuses a body with %s', async (_description, contentType, payload) => {
    const headers = { authorization: `Bearer ${(await createMember()).accessToken}`, 'content-type': contentType };

    const response = await testApp.app.inject({
      method: 'POST',
      url: '/api/v1/uploads?purpose=document',
      headers,
      payload,
    });

    expect(response.statusCode).toBe(400);
  });

  it('answers malformed names without a 5xx', async () => {
    const member = await createMember();
    const field: Field = { name: 'name', location: 'body', isRequired: false, schema: { maxLength: 255 } };

    for (const name of listMalformedValues(field)) {
      expect((await sendUpload(member, { name: String(name) })).statusCode).toBeLessThan(500);
    }
  });
});
