import { proEndsAt } from '../../contract/entitlement';
import { WEEK } from '../../contract/time';
import { postJson } from '../../dev/standIn/controlClient';
import { eventually } from '../../test/eventually';
import { Phone, proPhone } from '../../test/phone';
import { serverFirestore } from '../../test/server';
import { addFault, createTraktAccount, TILL_URL } from '../../test/standIn';

const proOf = phone => phone.app.stores.pro.getState();

async function isProOnServer(phone) {
  const user = await serverFirestore().doc(`users/${phone.uid}`).get();
  return user.get('entitlement.isPro');
}

test('Pro is verified for the account’s uid after linking', async () => {
  const phone = await proPhone();

  await phone.link(await createTraktAccount());

  await eventually(async () => expect(await isProOnServer(phone)).toBe(true));
});

test('Pro is verified for the new anonymous uid after unlinking', async () => {
  const phone = await (await proPhone()).link(await createTraktAccount());

  await phone.app.account.unlink();

  await eventually(async () => expect(await isProOnServer(phone)).toBe(true));
});

test('Restore gives Pro to a new phone on the same store account', async () => {
  const newPhone = new Phone();
  newPhone.billing = (await proPhone()).billing;

  expect(await newPhone.launch().app.pro.restore()).toBe('granted');
});

test('a refund is noticed on the next launch', async () => {
  const phone = await proPhone();
  await postJson(`${TILL_URL}/${proOf(phone).receipt.token}/refund`, {});

  phone.launch();

  await eventually(() => expect(proOf(phone).entitlement.isPro).toBe(false));
});

test('an unreachable store neither ends Pro nor extends its seven days', async () => {
  const phone = await proPhone();
  const { entitlement, receipt } = proOf(phone);
  await addFault({ match: receipt.token, effect: 'refuse' });

  await phone.launch().app.pro.verify();

  expect(proEndsAt(proOf(phone).entitlement)).toBe(
    entitlement.lastVerified + WEEK,
  );
});
