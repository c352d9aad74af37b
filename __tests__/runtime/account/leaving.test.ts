import { eventually } from '../../../test/eventually';
import { linkedPhone, Phone } from '../../../test/phone';
import { serverFirestore } from '../../../test/server';
import { fillerMovies } from '../../../test/standIn';

test('unlinking revokes the token at Trakt', async () => {
  const { phone, trakt } = await linkedPhone();

  await phone.app.account.unlink();

  expect((await trakt.read()).hasLiveToken).toBe(false);
});

test('unlinking leaves nothing of the library or its queue on the phone', async () => {
  const { phone } = await linkedPhone({ ratings: 3 });
  const [unwatched] = await fillerMovies(1, 3);
  phone.app.library.rate(unwatched, 5);
  await phone.app.sync.refresh();

  await phone.app.account.unlink();

  expect(
    phone.storage.getAllKeys().filter(key => /library|queue/.test(key)),
  ).toEqual([]);
});

test('unlinking does not prompt this phone to link again', async () => {
  const { phone } = await linkedPhone();

  await phone.app.account.unlink();

  expect(phone.session).toEqual({ account: null, linkWasLost: false });
});

test('unlinking applies to the account’s other phones', async () => {
  const { phone, trakt } = await linkedPhone();
  const other = await new Phone().launch().link(trakt);

  await phone.app.account.unlink();

  await eventually(() => expect(other.session.account).toBeNull());
});

test('“Delete my data” leaves the server with nothing about the user', async () => {
  const { phone } = await linkedPhone({ ratings: 3, watchlist: 1 });
  await phone.app.pro.buy();
  await phone.app.reminders.refresh();
  const { uid } = phone;

  await phone.app.account.deleteMyData();

  const db = serverFirestore();
  const user = db.doc(`users/${uid}`);
  expect((await user.get()).exists).toBe(false);
  expect(await user.listCollections()).toEqual([]);
  expect(
    (
      await db
        .collection('purchases')
        .where('uids', 'array-contains', uid)
        .get()
    ).size,
  ).toBe(0);
});

test('linking again after deleting reloads the whole library from Trakt', async () => {
  const { phone, trakt } = await linkedPhone({ ratings: 3 });
  await phone.app.account.deleteMyData();

  await phone.link(trakt);

  expect(phone.shelf('ratings')).toHaveLength(3);
});
