import type { MovieSummary } from '../contract/movie';
import { DAY } from '../contract/time';
import { weekdayOf } from '../src/utils/zonedTime';
import { eventually } from './eventually';
import { linkedPhone } from './phone';
import { daysFromNow } from './standIn';

/** A linked phone with these movies on its watchlist, whose next reminder comes tomorrow. */
export async function phoneRemindedOf(...movies: MovieSummary[]) {
  const { phone, trakt } = await linkedPhone();
  phone.app.settings.change({ notifyWeekday: weekdayOf(daysFromNow(1)) });
  await phone.app.reminders.askPermission();
  movies.forEach(movie => phone.app.library.addTo('watchlist', movie));
  await phone.refreshInBackground();
  await eventually(() =>
    expect(phone.app.stores.remote.getState().profile?.pushToken).toBeTruthy(),
  );
  return {
    phone,
    trakt,
    nextReminder: () => phone.push.system.waiting()[0],
    /** A background refresh at which the release dates are a day old. */
    dailyRefresh() {
      phone.app.stores.releaseDates.setState({ refreshedAt: Date.now() - DAY });
      return phone.refreshInBackground();
    },
  };
}
