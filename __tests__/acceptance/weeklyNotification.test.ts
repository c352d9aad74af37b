import { phoneRemindedOf } from '../../test/reminders';
import { runWeeklyJob } from '../../test/server';
import {
  addMovie,
  daysFromNow,
  opensOn,
  updateMovie,
} from '../../test/standIn';

test('11. after the weekly job, the notification names a movie that opens in 3 days', async () => {
  const movie = await addMovie('The Long Thaw', { released: null });
  const { phone, dailyRefresh } = await phoneRemindedOf(movie);
  // Its date is announced only now, so nothing but the job can learn it.
  await updateMovie(movie, opensOn(daysFromNow(3)));

  await runWeeklyJob();
  await dailyRefresh();

  expect(phone.push.fireNext().body).toMatch(
    /^The Long Thaw – in cinemas \w+day$/,
  );
});
