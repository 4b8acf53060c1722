import { findMentions } from './mentions';

const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"，。！？]*[^\s<>"，。！？.,!?:;'’)\]]/gi;

export function hasLink(text) {
  return text.search(LINK_PATTERN) >= 0;
}

function findLinks(text) {
  return [...text.matchAll(LINK_PATTERN)].map(({ 0: link, index }) => ({
    startIndex: index,
    endIndex: index + link.length,
    url: link.toLowerCase().startsWith('www.') ? `https://${link}` : link,
  }));
}

/** Splits `text` into `{ text, url?, member? }` segments: plain text, web links and mentions of `members`. */
export function splitText(text, members = []) {
  const matches = [...findLinks(text), ...findMentions(text, members)];
  const segments = [];
  let index = 0;
  for (const { startIndex, endIndex, ...target } of matches.sort((a, b) => a.startIndex - b.startIndex)) {
    if (startIndex >= index) {
      segments.push({ text: text.slice(index, startIndex) }, { text: text.slice(startIndex, endIndex), ...target });
      index = endIndex;
    }
  }
  return [...segments, { text: text.slice(index) }].filter((segment) => segment.text !== '');
}
