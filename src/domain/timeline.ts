import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';

import { formatLongDate, toCalendarDate } from './dates';
import type { CalendarDate } from './request';

export interface TimelineStep {
  title: string;
  detail: string;
  isCurrent: boolean;
}

/** How many weeks the City takes to confirm receipt and to answer. */
interface WaitWeeks {
  receipt: number;
  answer: number;
}

const RECEIPT_TITLE = 'The City confirms it arrived';
const ANSWER_TITLE = 'Staff review the spot and wording';

const FINAL_STEPS: TimelineStep[] = [
  {
    title: 'You pay',
    detail: 'When the City asks. You will need a City Registration and Booking account.',
    isCurrent: false,
  },
  {
    title: 'Installation',
    detail: 'The City sets the date, so wait before planning a gathering.',
    isCurrent: false,
  },
];

function getDueDate(submittedAt: CalendarDate, weekCount: number): CalendarDate {
  return toCalendarDate(addWeeks(parseISO(submittedAt), weekCount));
}

/**
 * Returns the steps that follow sending. The app cannot know what the City has done, so no step is
 * ever complete: the dates alone decide which one is current.
 */
export function getTimeline(
  submittedAt: CalendarDate | null,
  today: CalendarDate,
  waitWeeks: WaitWeeks,
): TimelineStep[] {
  if (!submittedAt) {
    const receiptDetail = `By e-mail, within ${waitWeeks.receipt} weeks`;
    const answerDetail = `Within ${waitWeeks.answer} weeks of its arrival`;
    return [
      { title: RECEIPT_TITLE, detail: receiptDetail, isCurrent: false },
      { title: ANSWER_TITLE, detail: answerDetail, isCurrent: false },
      ...FINAL_STEPS,
    ];
  }

  const receiptDate = getDueDate(submittedAt, waitWeeks.receipt);
  const answerDate = getDueDate(submittedAt, waitWeeks.answer);
  const describeDueDate = (dueDate: CalendarDate, dateText: string): string =>
    today > dueDate
      ? `Was expected by ${dateText}. If you haven’t heard, follow up.`
      : `Expected by ${dateText}`;
  return [
    {
      title: RECEIPT_TITLE,
      detail: describeDueDate(receiptDate, formatLongDate(receiptDate)),
      isCurrent: today <= receiptDate,
    },
    {
      title: ANSWER_TITLE,
      // The City counts from the day of receipt, which the app does not know.
      detail: describeDueDate(answerDate, `about ${formatLongDate(answerDate)}`),
      isCurrent: today > receiptDate,
    },
    ...FINAL_STEPS,
  ];
}
