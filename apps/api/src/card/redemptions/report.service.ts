import { Injectable } from '@nestjs/common';
import type { CalendarDate, Language } from '@spotset/core';
import type { RedemptionReport, ReportQuery, ReportRow } from '@spotset/core/card';
import Papa from 'papaparse';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { reportTexts } from './report.texts.js';

/** Papa Parse's own pattern misses a formula that runs over several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

const readFirstDate = statement<{ date: CalendarDate }>(
  'SELECT date FROM redemptions ORDER BY date LIMIT 1',
);

const readYear = statement<ReportRow>(`
  SELECT used.*, o.title AS "offerTitle", p.name AS "partnerName"
  FROM (
    SELECT to_char(date, 'YYYY-MM') AS month, "offerId",
      count(*)::int AS redemptions, count(DISTINCT "userId")::int AS members
    FROM redemptions WHERE date BETWEEN make_date($1, 1, 1) AND make_date($1, 12, 31)
    GROUP BY 1, 2
  ) used JOIN offers o ON o.id = used."offerId" JOIN partners p ON p.id = o."partnerId"
  ORDER BY month DESC, redemptions DESC, p."sortName", o.position`);

const yearOf = (date: CalendarDate): number => Number(date.slice(0, 4));

/** Redemptions by offer and month. It names no member. */
@Injectable()
export class ReportService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  async report(query: ReportQuery): Promise<RedemptionReport> {
    const thisYear = yearOf(this.clock.today());
    const year = query.year ?? thisYear;
    const [first] = await readFirstDate(this.database.manager);
    const length = first ? Math.max(thisYear - yearOf(first.date), 0) + 1 : 1;
    return {
      year,
      years: Array.from({ length }, (_, back) => thisYear - back),
      rows: await readYear(this.database.manager, year),
    };
  }

  async csv(query: ReportQuery, language: Language): Promise<string> {
    const { headings, delimiter } = reportTexts[language];
    const { rows } = await this.report(query);
    const cells = rows.map((row) => [
      row.month,
      row.partnerName,
      row.offerTitle,
      row.redemptions,
      row.members,
    ]);
    return (
      Papa.BYTE_ORDER_MARK +
      Papa.unparse([headings, ...cells], { delimiter, escapeFormulae: FORMULA_START })
    );
  }
}
