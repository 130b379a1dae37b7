import { strToU8 } from 'fflate';

import { parseManifest } from '../../../src/services/backup/manifest';
import { buildManifest } from '../../support/backupArchives';
import { buildDDay, buildDDays, buildNumberedDDays, buildPhoto } from '../../support/builders';

function encodeJson(value) {
  return strToU8(JSON.stringify(value));
}

function expectProblem(bytes, problem) {
  expect(() => parseManifest(bytes)).toThrow(expect.objectContaining({ problem }));
}

test('accepts 50,000 D-days', () => {
  const bytes = encodeJson(buildManifest({ ddays: buildNumberedDDays(50_000) }));

  expect(parseManifest(bytes).ddays).toHaveLength(50_000);
});

test.each(['latin1', 'utf16le'])('rejects a manifest in %s with unreadableManifest', (encoding) => {
  const text = JSON.stringify(buildManifest({ ddays: [buildDDay({ title: 'Café' })] }));

  expectProblem(Uint8Array.from(Buffer.from(text, encoding)), { code: 'unreadableManifest' });
});

test.each([[null], [[]], ['text'], [{ format: 'other' }]])('rejects %j with notBackup', (json) => {
  expectProblem(encodeJson(json), { code: 'notBackup' });
});

test('rejects version 2 with newerVersion even when its structure is unknown', () => {
  expectProblem(encodeJson({ format: 'tillsince-backup', version: 2 }), { code: 'newerVersion' });
});

test.each([
  ['version', undefined],
  ['version', 0],
  ['version', '1'],
  ['settings', undefined],
  ['ddays', {}],
])('names the field %s when its value is %j', (field, value) => {
  expectProblem(encodeJson({ ...buildManifest(), [field]: value }), {
    code: 'invalidField',
    field,
  });
});

test.each([
  ['id', { id: 'a/b' }],
  ['id', { id: 'A' }],
  ['note', { note: undefined }],
  ['createdAt', { createdAt: 'yesterday' }],
  ['updatedAt', { updatedAt: '2025-01-01T00:00:00' }],
  ['updatedAt', { updatedAt: '2025-02-30T00:00:00.000Z' }],
  ['updatedAt', { updatedAt: 1735689600000 }],
  ['photoUri', buildPhoto()],
  ['photoWidth', { photoWidth: 100 }],
  ['photoHeight', { photoUri: 'photos/b.jpg', photoWidth: 100 }],
])('names the second D-day and the field %s for %j', (field, fields) => {
  const ddays = [...buildDDays(['A'], buildPhoto()), buildDDay(fields)];

  expectProblem(encodeJson(buildManifest({ ddays })), {
    code: 'invalidDDay',
    position: 2,
    title: 'Exam',
    field,
  });
});

test.each([
  ['a 500-character title', buildDDay({ title: 'x'.repeat(500) }), 'x'.repeat(60), 'title'],
  ['a numeric title', buildDDay({ title: 7 }), '', 'title'],
  ['a null D-day', null, '', 'ddays'],
])('reports a title of at most 60 characters for %s', (_description, dday, title, field) => {
  expectProblem(encodeJson({ ...buildManifest(), ddays: [dday] }), {
    code: 'invalidDDay',
    position: 1,
    title,
    field,
  });
});
