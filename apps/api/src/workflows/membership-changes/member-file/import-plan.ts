import { emailSchema, foldText } from '@spotset/core';
import {
  fullName,
  IMPORT_MAX_LISTED,
  importFields,
  lastNameSchema,
  memberNoKey,
  memberNoSchema,
  nameSchema,
  type ChangedLine,
  type ImportField,
  type ImportLine,
  type RefusalReason,
  type RefusedLine,
} from '@spotset/core/accounts';
import type {
  ListedMember,
  ListEntry,
  ListUpdate,
} from '../../../accounts/memberships/member-list.service.js';
import type { MemberFile, MemberRow } from './read-member-file.js';
import { readDate } from './written-dates.js';

type Values = Partial<Record<ImportField, string>>;
type Fault = Pick<RefusedLine, 'reason' | 'field' | 'otherRow'>;

const textSchemas = {
  memberNo: memberNoSchema,
  firstName: nameSchema,
  lastName: lastNameSchema,
  email: emailSchema,
};

const messages: Record<RefusalReason, string> = {
  missing: 'This value is needed.',
  too_long: 'This value is too long.',
  invalid_email: 'This is not an e-mail address.',
  invalid_date: 'This is not a date.',
  duplicate_number: 'This membership number stands in another row too.',
  damaged_number: 'A spreadsheet has rounded this number. Save the column as text.',
  lost_zeros: 'The list has this member under the same number with other leading zeros.',
  extra_cells: 'This row has more cells than there are headings.',
};

const withoutZeros = (key: string): string => key.replace(/^0+/, '');

/** Compares a file with the club's list, row by row. A blank cell changes nothing. */
export class ImportPlan {
  readonly additions: ListEntry[] = [];
  readonly updates: ListUpdate[] = [];
  readonly counts = { added: 0, changed: 0, unchanged: 0, refused: 0 };
  readonly added: ImportLine[] = [];
  readonly changed: ChangedLine[] = [];
  readonly refused: RefusedLine[] = [];

  private readonly listed = new Map<string, ListedMember>();
  private readonly listedWithoutZeros = new Map<string, ListedMember>();
  private readonly firstRowOf = new Map<string, number>();
  private readonly secondRowOf = new Map<string, number>();

  constructor(
    readonly file: MemberFile,
    list: ListedMember[],
  ) {
    for (const member of list) {
      const key = memberNoKey(member.memberNo);
      this.listed.set(key, member);
      this.listedWithoutZeros.set(withoutZeros(key), member);
    }
    for (const row of file.rows) {
      const key = memberNoKey(row.memberNo);
      if (!this.firstRowOf.has(key)) this.firstRowOf.set(key, row.number);
      else if (!this.secondRowOf.has(key)) this.secondRowOf.set(key, row.number);
    }
  }

  take(row: MemberRow): void {
    const values: Values = {};
    const fault = this.checkShape(row) ?? this.readInto(values, row) ?? this.place(row, values);
    if (fault && this.counts.refused++ < IMPORT_MAX_LISTED) {
      const value = fault.field ? row[fault.field].slice(0, 100) : '';
      this.refused.push({ ...this.line(row), ...fault, value, message: messages[fault.reason] });
    }
  }

  private line(row: MemberRow, member?: ListEntry): ImportLine {
    return {
      row: row.number,
      memberNo: row.memberNo.slice(0, 100),
      name: fullName(member ?? row).slice(0, 200),
    };
  }

  private checkShape(row: MemberRow): Fault | undefined {
    const key = memberNoKey(row.memberNo);
    if (row.hasExtraCells) return { reason: 'extra_cells', field: null };
    if (!key) return { reason: 'missing', field: 'memberNo' };
    if (/^\d([.,]\d+)?E\+\d+$/.test(key)) return { reason: 'damaged_number', field: 'memberNo' };
    const firstRow = this.firstRowOf.get(key);
    const otherRow = firstRow === row.number ? this.secondRowOf.get(key) : firstRow;
    return otherRow ? { reason: 'duplicate_number', field: 'memberNo', otherRow } : undefined;
  }

  private readInto(values: Values, row: MemberRow): Fault | undefined {
    for (const field of importFields) {
      const written = row[field];
      if (!written) continue;
      const value =
        field === 'validUntil'
          ? readDate(written, this.file.dateOrder ?? 'dmy')
          : textSchemas[field].safeParse(written).data;
      if (value) values[field] = value;
      else if (field === 'validUntil') return { field, reason: 'invalid_date' };
      else return { field, reason: field === 'email' ? 'invalid_email' : 'too_long' };
    }
    return undefined;
  }

  private place(row: MemberRow, { memberNo = '', ...values }: Values): Fault | undefined {
    const before = this.listed.get(memberNoKey(memberNo));
    if (before) {
      this.update(row, before, values);
      return undefined;
    }
    const { firstName, lastName = '', email = null, validUntil } = values;
    if (this.hasLostZeros(memberNo, values)) return { reason: 'lost_zeros', field: 'memberNo' };
    if (!firstName) return { reason: 'missing', field: 'firstName' };
    if (!validUntil) return { reason: 'missing', field: 'validUntil' };
    this.additions.push({ memberNo, firstName, lastName, email, validUntil });
    if (this.counts.added++ < IMPORT_MAX_LISTED) this.added.push(this.line(row));
    return undefined;
  }

  /** A spreadsheet turns 00042 into 42, which would put the same person on the list twice. */
  private hasLostZeros(memberNo: string, { firstName, email }: Values): boolean {
    const twin = this.listedWithoutZeros.get(withoutZeros(memberNoKey(memberNo)));
    if (!twin || this.firstRowOf.has(memberNoKey(twin.memberNo))) return false;
    return !firstName || foldText(firstName) === foldText(twin.firstName) || email === twin.email;
  }

  private update(row: MemberRow, before: ListedMember, values: Values): void {
    const changes = importFields.flatMap((field) => {
      const to = values[field];
      return to === undefined || to === before[field] ? [] : { field, from: before[field], to };
    });
    if (changes.length === 0) {
      this.counts.unchanged += 1;
      return;
    }
    const after = { ...before, ...values };
    this.updates.push({ before, after });
    if (this.counts.changed++ < IMPORT_MAX_LISTED) {
      this.changed.push({ ...this.line(row, after), changes });
    }
  }
}
