import { addMilliseconds, DAY_MS } from '../common/clock';
import type { Context } from '../common/context';
import { NotFoundError } from '../common/errors';
import type { Statistics, Totals } from './dto/statistics.dto';
import { listPeriodStartDates } from './periods';
import { findLocalDate, listPersonalBests, listTotals } from './statistics.repository';

const RECENT_PACE_WINDOW_MS = 90 * DAY_MS;
const EMPTY_TOTALS: Totals = {
  activityCount: 0,
  distanceM: 0,
  movingS: 0,
  elevGainM: 0,
  winCount: 0,
  drawCount: 0,
  lossCount: 0,
};

export class StatisticsService {
  constructor(private readonly context: Context) {}

  /** Every figure comes only from the activities and results that the viewer may see. */
  async getStatistics(viewerId: string, userId: string): Promise<Statistics> {
    const { database, clock } = this.context;
    const now = clock.getCurrentDate();
    const calendar = await findLocalDate(database, viewerId, userId, now);
    if (!calendar) throw new NotFoundError('user', userId);

    const { timeZone, localDate } = calendar;
    const { weeks, months } = listPeriodStartDates(localDate);
    const [rows, personalBests] = await Promise.all([
      listTotals(database, viewerId, userId, {
        timeZone,
        firstWeek: weeks[0] ?? localDate,
        firstMonth: months[0] ?? localDate,
        recentPaceSince: addMilliseconds(now, -RECENT_PACE_WINDOW_MS),
      }),
      listPersonalBests(database, viewerId, userId),
    ]);

    const allTimeRows = rows.filter(({ week, month }) => week === null && month === null);
    const sports = allTimeRows.map(({ sport, totals, recentPaceSPerKm }) => {
      const createPeriod = (unit: 'week' | 'month', startDate: string) => ({
        startDate,
        ...(rows.find((row) => row.sport === sport && row[unit] === startDate)?.totals ?? EMPTY_TOTALS),
      });
      return {
        sport,
        totals,
        recentPaceSPerKm,
        weeks: weeks.map((startDate) => createPeriod('week', startDate)),
        months: months.map((startDate) => createPeriod('month', startDate)),
        personalBests: personalBests.filter((best) => best.sport === sport),
      };
    });
    return { timeZone, sports };
  }
}
