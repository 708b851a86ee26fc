import type {
  CommemorativeRequest,
  ContactMethod,
  Occasion,
  RequestType,
  StaleReason,
} from './request';
import { joinPresent, normalizeText } from './text';

export const REQUEST_TYPE_LABELS: Record<RequestType, string> = {
  tree: 'Tree',
  bench: 'Bench',
  bench_plaque: 'Bench plaque',
};

export const OCCASION_LABELS: Record<Occasion, string> = {
  memory: 'In memory',
  honour: 'In honour',
  celebration: 'Celebration',
};

export const CONTACT_METHOD_LABELS: Record<ContactMethod, string> = {
  email: 'E-mail',
  phone: 'Phone',
};

export const STALE_REASON_LABELS: Record<StaleReason, string> = {
  applicant: 'Your details changed after you signed',
  dedication: 'The honoree or wording changed after you signed',
  both: 'Your details and the honoree or wording changed after you signed',
};

/** Names a type inside a sentence, as `bench plaque`. */
export function getTypeNoun(type: RequestType): string {
  return REQUEST_TYPE_LABELS[type].toLowerCase();
}

/** The honoree's name, else the label, else a title made from the type. */
export function getRequestTitle({ dedication, label, type }: CommemorativeRequest): string {
  return normalizeText(dedication.honoreeName) || label || `${REQUEST_TYPE_LABELS[type]} request`;
}

/** Names a request inside a sentence, as `bench request for Margaret Reyes (“Nan”)`. */
export function describeRequest({ dedication, label, type }: CommemorativeRequest): string {
  const honoreeName = normalizeText(dedication.honoreeName);
  return joinPresent(
    [`${getTypeNoun(type)} request`, honoreeName && `for ${honoreeName}`, label && `(“${label}”)`],
    ' ',
  );
}
