import { matchesQuery } from '../../utils/text';

const MAX_SUGGESTION_COUNT = 5;
/** An "@" at the start of a word, followed by up to two words of a name. */
const MENTION_QUERY_PATTERN = /(?:^|\s)@((?:[^\s@]+ ?){0,2})$/u;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** Returns `{ startIndex, endIndex, member }` for each "@Full Name" in `text`. The longest matching name wins. */
export function findMentions(text, members) {
  const longestFirst = [...members].sort((first, second) => second.name.length - first.name.length);
  return [...text.matchAll(/(^|[^\p{L}\p{N}])@/gu)].flatMap((match) => {
    const startIndex = match.index + match[1].length;
    const getEndIndex = ({ name }) => startIndex + 1 + name.length;
    const member = longestFirst.find(
      (candidate) =>
        text.startsWith(candidate.name, startIndex + 1) &&
        !WORD_CHARACTER_PATTERN.test(text.charAt(getEndIndex(candidate))),
    );
    return member ? [{ startIndex, endIndex: getEndIndex(member), member }] : [];
  });
}

/** Members who share a mentioned name are all included, since the text cannot tell them apart. */
export function listMentionedMemberIds(text, members) {
  const names = findMentions(text, members).map(({ member }) => member.name);
  return members.filter(({ name }) => names.includes(name)).map(({ id }) => id);
}

function getMentionQuery(text, cursorIndex) {
  return text.slice(0, cursorIndex).match(MENTION_QUERY_PATTERN)?.[1];
}

/** Returns the members who match the mention being typed before `cursorIndex`. */
export function listMentionSuggestions(text, cursorIndex, members) {
  const query = getMentionQuery(text, cursorIndex);
  if (query === undefined || members.some(({ name }) => query === `${name} `)) {
    return [];
  }
  return members.filter(({ name }) => matchesQuery(name, query)).slice(0, MAX_SUGGESTION_COUNT);
}

/** Replaces the mention being typed before `cursorIndex` with the name of `member`. */
export function completeMention(text, cursorIndex, member) {
  const head = text.slice(0, cursorIndex);
  return `${head.slice(0, head.lastIndexOf('@'))}@${member.name} ${text.slice(cursorIndex).replace(/^ /, '')}`;
}
