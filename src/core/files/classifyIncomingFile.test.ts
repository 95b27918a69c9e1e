import { classifyIncomingFile } from './classifyIncomingFile';

it.each([
  ['Lease.PDF', 'application/octet-stream', 'pdf', 'Lease.PDF'],
  ['Budget.xlsx', 'application/zip', 'office', 'Budget.xlsx'],
  ['doc', 'application/pdf', 'pdf', 'doc.pdf'],
  ['Logo of example.org', 'image/png', 'image', 'Logo of example.org.png'],
  ['1000012', 'image/jpg', 'image', '1000012'],
  ['attachment', null, 'unknown', 'attachment'],
])('takes %j of the type %s for the kind %s', (name, mimeType, kind, expectedName) => {
  const file = classifyIncomingFile({ uri: 'content://mail/7', name, mimeType });

  expect(file).toMatchObject({ kind, name: expectedName });
});
