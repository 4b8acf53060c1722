import { limits } from '../../redux/api/generated/limits';
import { formatFileSize, formatFileType } from '../../utils/files';
import { PLATFORM_NAMES } from '../../utils/platforms';

export const MAX_FILE_COUNT = limits.MessageCreate.attachmentIds.maxItems;
export const MAX_FILE_BYTES = limits.FileRule.maxSizeBytes.maximum;
export const COUNT_LIMIT_MESSAGE = `You can attach up to ${MAX_FILE_COUNT} files to one message.`;

/** The wording of the server's refusals of a file. */
export const FILE_ERROR_MESSAGES = {
  attachment_unavailable: 'An attachment has expired. Attach it again',
  file_missing: 'An attachment is no longer on this phone',
  file_size_not_accepted: 'A file is too large for this channel',
  file_too_large: `A file is over ${formatFileSize(MAX_FILE_BYTES)}`,
  file_type_not_accepted: "This channel doesn't accept one of the files",
  file_unreadable: 'A file is damaged',
  image_too_large: 'An image is too large',
  video_codec_not_accepted: 'WhatsApp takes only H.264 video, not HEVC (High Efficiency) or other formats',
};

/** Maps the names that pickers give a type to the type that the server stores. */
const STORED_MIME_TYPES = {
  'audio/m4a': 'audio/mp4',
  'audio/mp3': 'audio/mpeg',
  'audio/opus': 'audio/ogg',
  'audio/vnd.wave': 'audio/x-wav',
  'audio/wav': 'audio/x-wav',
  'audio/x-aac': 'audio/aac',
  'audio/x-m4a': 'audio/mp4',
  'video/quicktime': 'video/mp4',
  'video/x-m4v': 'video/mp4',
};

function findPlatformProblem(file, { platform, rules }) {
  // The server converts a photo to a type and size that every platform accepts.
  if (file.kind === 'image' && file.mime !== 'image/gif') {
    return null;
  }
  const { mimeTypes, maxSizeBytes } = rules.find(({ kind }) => kind === file.kind);
  if (mimeTypes && !mimeTypes.includes(STORED_MIME_TYPES[file.mime] ?? file.mime)) {
    const advice = file.mime === 'image/gif' ? ' Add it as a sticker instead.' : '';
    return `${PLATFORM_NAMES[platform]} doesn't accept ${file.name} (${formatFileType(file.name)}).${advice}`;
  }
  if (file.sizeBytes > maxSizeBytes) {
    return `${file.name} is over ${PLATFORM_NAMES[platform]}'s ${formatFileSize(maxSizeBytes)} limit for this kind of file.`;
  }
  return null;
}

function findProblem(file, platformRules) {
  if (file.sizeBytes === 0) {
    return `${file.name} is empty.`;
  }
  if (file.sizeBytes > MAX_FILE_BYTES) {
    return `${file.name} is too large. Each file can be up to ${formatFileSize(MAX_FILE_BYTES)}.`;
  }
  return platformRules ? findPlatformProblem(file, platformRules) : null;
}

/**
 * Returns the picked `files` that fit a message with `currentCount` files, and the reasons for refusing the others.
 * `platformRules` is an item of GET /file-rules, or undefined for a team channel.
 */
export function checkFiles(files, { currentCount, platformRules }) {
  const problems = files.map((file) => findProblem(file, platformRules));
  const validFiles = files.filter((file, index) => problems[index] === null);
  const acceptedFiles = validFiles.slice(0, Math.max(0, MAX_FILE_COUNT - currentCount));
  const countProblem = acceptedFiles.length < validFiles.length ? COUNT_LIMIT_MESSAGE : null;
  return { acceptedFiles, problems: [...new Set([...problems, countProblem].filter(Boolean))] };
}
