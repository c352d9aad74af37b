import { Phone } from '../../test/phone';
import { serverFirestore } from '../../test/server';
import { addFault, buyAtTill, TILL_URL } from '../../test/standIn';

async function verify(receipt, phone = new Phone().launch()) {
  await phone.app.api.call('verifyEntitlement', receipt);
  return phone;
}

async function isPro(phone) {
  const user = await serverFirestore().doc(`users/${phone.uid}`).get();
  return user.get('entitlement.isPro') === true;
}

describe.each(['appStore', 'googlePlay'])('%s', store => {
  test('a purchase grants Pro', async () => {
    expect(await isPro(await verify(await buyAtTill(store)))).toBe(true);
  });

  test.each([
    ['forged', async () => ({ store, token: '2000000000000001' })],
    ['refunded', () => buyAtTill(store, { state: 'refunded' })],
    [
      'other-product',
      () => buyAtTill(store, { productId: 'com.reeltally.app.tip' }),
    ],
  ])('a %s receipt grants nothing', async (_, receipt) => {
    expect(await isPro(await verify(await receipt()))).toBe(false);
  });

  test('a store that is down is not taken for a refusal', async () => {
    const receipt = await buyAtTill(store);
    const phone = await verify(receipt);
    await addFault({ match: receipt.token, effect: 'refuse' });

    await expect(verify(receipt, phone)).rejects.toMatchObject({
      failure: { reason: 'storeUnavailable' },
    });
    expect(await isPro(phone)).toBe(true);
  });
});

test('App Review’s sandbox purchase grants Pro', async () => {
  expect(
    await isPro(await verify(await buyAtTill('appStore', { sandbox: true }))),
  ).toBe(true);
});

test('a sandbox purchase grants Pro before the app has shipped, when production answers 401', async () => {
  const receipt = await buyAtTill('appStore', { sandbox: true });
  await addFault({
    match: `/apple/.*${receipt.token}`,
    effect: 'refuse',
    status: 401,
  });

  expect(await isPro(await verify(receipt))).toBe(true);
});

test('a Google Play purchase is acknowledged, so Google does not refund it', async () => {
  const receipt = await buyAtTill('googlePlay');

  await verify(receipt);

  expect(
    await (await fetch(`${TILL_URL}/${receipt.token}`)).json(),
  ).toMatchObject({ acknowledged: true });
});

test('a pending Google Play purchase is reported as pending', async () => {
  const receipt = await buyAtTill('googlePlay', { state: 'pending' });

  await expect(verify(receipt)).rejects.toMatchObject({
    failure: { reason: 'purchasePending' },
  });
});

test('one receipt serves only its ten most recent uids', async () => {
  const receipt = await buyAtTill('googlePlay');
  const phones = [];
  for (let count = 0; count < 11; count++) {
    phones.push(await verify(receipt));
  }

  expect(await Promise.all(phones.map(isPro))).toEqual([
    false,
    ...Array(10).fill(true),
  ]);
});
