import { Timestamp } from 'firebase/firestore';

function toJsonValue(value) {
  if (value instanceof Timestamp) return Math.floor(value.toMillis());
  if (Array.isArray(value)) return value.map(toJsonValue);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, toJsonValue(field)]));
}

/**
 * Converts a document to a plain object that survives JSON: `id`, the fields, and timestamps as
 * epoch milliseconds. A pending server timestamp is the local estimate.
 * @param {import('firebase/firestore').DocumentSnapshot} snapshot
 * @returns {object | null} `null` for a missing document.
 */
export function toEntity(snapshot) {
  if (!snapshot.exists()) return null;
  return { ...toJsonValue(snapshot.data({ serverTimestamps: 'estimate' })), id: snapshot.id };
}
