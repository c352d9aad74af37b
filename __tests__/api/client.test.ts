import { once } from 'node:events';
import { createServer } from 'node:http';
import { connectFunctionsEmulator } from 'firebase/functions';
import { HOST } from '../../dev/addresses';
import { afterTest } from '../../test/cleanUp';
import { Phone } from '../../test/phone';

test.each([
  ['no reply at all', 'unreachable', response => response.destroy()],
  ['a crash', 'serverError', response => response.writeHead(500).end()],
  [
    'a 401 without our reason code',
    'signInRequired',
    response => response.writeHead(401).end(),
  ],
  [
    'a reply of the wrong shape',
    'serverError',
    response => response.end('{"result":7}'),
  ],
])('%s is reported as %s', async (_, reason, answer) => {
  const server = createServer((_request, response) => answer(response)).listen(
    0,
    HOST,
  );
  await once(server, 'listening');
  afterTest(() => server.close());
  const phone = new Phone().launch();
  connectFunctionsEmulator(
    phone.firebase.functions,
    HOST,
    server.address().port,
  );

  await expect(phone.app.api.call('beginLink', null)).rejects.toMatchObject({
    failure: { reason },
  });
});
