import { readFixture } from '../../../tests/fixtures/readFixture';
import { parseBackup } from './backupFile';

/** Holds an abandoned, a finished and an active plan, in that order, and both drafts. */
const text = readFixture('storedDataV1.json');
const indentedText = JSON.stringify(JSON.parse(text), null, 2);
const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';

function editDocument(applyEdit) {
  const document = JSON.parse(text);
  applyEdit(document);
  return JSON.stringify(document);
}

const editData = (applyEdit) => editDocument(({ data }) => applyEdit(data));

test.each([
  ['unchanged', text],
  ['re-indented', indentedText],
  ['with CRLF line ends', `${indentedText}\n`.replace(/\n/g, '\r\n')],
  ['with a byte order mark', `\uFEFF${text}`],
  ['with its keys reordered', JSON.stringify({ data: null, ...JSON.parse(text) })],
  ['with an unknown field', editData((data) => (data.entitlement = { active: true }))],
])('a backup %s restores the same', (_name, variantText) => {
  expect(parseBackup(variantText)).toEqual({ status: 'valid', document: JSON.parse(text) });
});

const REFUSED_FILES = {
  empty: {
    'no bytes': '',
    'white space': ' \r\n',
    'only a byte order mark': '\uFEFF',
  },
  truncated: {
    'cut in the header': text.slice(0, 10),
    'cut in half': text.slice(0, text.length / 2),
    'without its last byte': text.slice(0, -1),
    're-indented and cut': indentedText.slice(0, 500),
  },
  foreign: {
    'plain text': 'Shopping list',
    'a PDF': '%PDF-1.7',
    'JSON null': 'null',
    'a JSON array': '[]',
    'another app': editDocument((document) => (document.app = 'other')),
  },
  unsupportedVersion: {
    'a newer version with unknown contents': '{"app":"upstanding","formatVersion":2}',
  },
  invalid: {
    'version 0': editDocument((document) => (document.formatVersion = 0)),
    'a version as text': editDocument((document) => (document.formatVersion = '1')),
    'no settings': editData((data) => delete data.settings),
    'a count of 100': editData(({ tests }) => (tests[0].count = 100)),
    'a count as text': editData(({ tests }) => (tests[0].count = '4')),
    'an unknown status': editData(({ plans }) => (plans[0].status = 'paused')),
    'an impossible date': editData(({ plans }) => (plans[0].days[0].completedOn = '2026-02-30')),
  },
  duplicateId: {
    'a test twice': editData(({ tests }) => tests.push(tests[0])),
    'a plan twice': editData(({ plans }) => plans.push(plans[0])),
    'a draft with the id of a test': editData((data) => (data.resultDraft.id = data.tests[0].id)),
  },
  missingBaseline: { 'a plan without its baseline': editData(({ tests }) => tests.shift()) },
  missingRetest: {
    'a plan without its retest': editData(({ plans }) => (plans[1].retestId = UNKNOWN_ID)),
  },
  missingPlan: { 'a baseline without its plan': editData(({ plans }) => plans.shift()) },
  multipleActivePlans: {
    'two active plans': editData(({ plans }) => (plans[0].status = 'active')),
  },
  invalidDaySequence: {
    'a missing day': editData(({ plans }) => plans[0].days.shift()),
    'days out of order': editData(({ plans }) => plans[0].days.reverse()),
    'a finished plan with 29 days': editData(({ plans }) => plans[1].days.pop()),
    'an unfinished plan with 30 days': editData(({ plans }) => (plans[1].status = 'abandoned')),
  },
  duplicateDate: {
    'one date in two plans': editData(({ plans }) => (plans[0].days[0].completedOn = '2026-11-12')),
  },
  orphanedSession: {
    'a session of an ended plan': editData((data) => (data.sessionDraft.planId = data.plans[0].id)),
    'a session for a later day': editData(({ sessionDraft }) => (sessionDraft.dayNumber = 5)),
    'a session with no set left': editData(({ sessionDraft }) => sessionDraft.repsDone.push(7)),
    'a session on a recorded date': editData(
      ({ sessionDraft }) => (sessionDraft.startedOn = '2026-11-12'),
    ),
  },
};

describe.each(Object.entries(REFUSED_FILES))('refuses as %s', (problem, files) => {
  test.each(Object.entries(files))('%s', (_name, fileText) => {
    expect(parseBackup(fileText)).toEqual({ status: 'refused', problem });
  });
});
