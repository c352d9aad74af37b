import { Phone } from '../../test/phone';
import { serverFirestore } from '../../test/server';
import { createTraktAccount } from '../../test/standIn';

const REFUSED = { failure: { reason: 'linkAttemptInvalid' } };

async function signedIn() {
  const phone = new Phone().launch();
  const { username } = await createTraktAccount();
  return { phone, username, grant: await phone.signIn(username) };
}

test('a state is gone once it has been used', async () => {
  const { phone, grant } = await signedIn();
  await phone.app.api.call('linkAccount', grant);

  await expect(phone.app.api.call('linkAccount', grant)).rejects.toMatchObject(
    REFUSED,
  );
  expect(
    (await serverFirestore().doc(`linkAttempts/${grant.state}`).get()).exists,
  ).toBe(false);
});

test('an expired state is refused', async () => {
  const { phone, grant } = await signedIn();
  await serverFirestore()
    .doc(`linkAttempts/${grant.state}`)
    .update({ deleteAt: new Date() });

  await expect(phone.app.api.call('linkAccount', grant)).rejects.toMatchObject(
    REFUSED,
  );
});

test('another caller’s state is refused', async () => {
  const { grant } = await signedIn();

  await expect(
    new Phone().launch().app.api.call('linkAccount', grant),
  ).rejects.toMatchObject(REFUSED);
});

test('a code from one attempt is refused with the state of another', async () => {
  const { phone, username, grant } = await signedIn();
  const { state } = await phone.signIn(username);

  await expect(
    phone.app.api.call('linkAccount', { ...grant, state }),
  ).rejects.toMatchObject(REFUSED);
});
