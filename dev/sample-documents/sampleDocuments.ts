import { PDFDocument } from '@cantoo/pdf-lib';

import type { TestFile } from '../../test/engine/EngineHarness';
import { addOutline } from '../../test/fixtures/addOutline';
import { SamplePage } from './SamplePage';

const LEASE_COLOR = '#1e3a8a';
const LEASE_CLAUSES = Object.entries({
  Repairs: ['The landlord repairs the heating, the roof and the pipes within ten days.'],
  Pets: ['The tenant may keep one cat or one small dog.'],
  Termination: ['Either party may end this agreement with a written notice of ninety days.'],
});

const REPORT_COLOR = '#047857';
const HARVESTS_BY_SEASON = Object.entries({
  Spring: [0.2, 0.3, 0.45, 0.6, 0.8],
  Summer: [0.7, 0.85, 1, 0.95, 0.8],
  Autumn: [0.9, 0.75, 0.6, 0.4, 0.3],
  Winter: [0.35, 0.25, 0.2, 0.3, 0.4],
});

async function createSample(
  name: string,
  addPages: (document: PDFDocument) => void,
): Promise<TestFile> {
  const document = await PDFDocument.create();
  addPages(document);
  return { name, bytes: await document.save() };
}

export function createLease(): Promise<TestFile> {
  return createSample('Rental agreement.pdf', (document) => {
    new SamplePage(document, LEASE_COLOR)
      .addBanner('Rental agreement', '12 Linden Row, flat 4B')
      .addSection('Parties', [
        'Alder Homes lets the flat at 12 Linden Row, with its cellar and its balcony,',
        'to the tenant who signs below. The tenancy begins on the first of March.',
      ])
      .addSection('Rent', [
        'The rent is due on the first day. The deposit equals two months of rent.',
      ])
      .addTable({ 'Monthly rent': '940.00', 'Service charge': '85.00', Deposit: '1,880.00' })
      .addSignatureLines();
    for (const [heading, lines] of LEASE_CLAUSES) {
      new SamplePage(document, LEASE_COLOR).addSection(heading, lines);
    }
    addOutline(
      document,
      LEASE_CLAUSES.map(([title], index) => ({ title, pageIndex: index + 1 })),
    );
  });
}

export function createApplicationForm(): Promise<TestFile> {
  return createSample('Library card form.pdf', (document) => {
    new SamplePage(document, '#6d28d9')
      .addBanner('Library card', 'Application for adult membership')
      .addSection('Your details')
      .addTextFields(['Full Name', 'E-mail', 'Phone', 'Address'])
      .addCheckBox('Send me the newsletter')
      .addSignatureLines();
  });
}

export function createInvoice(): Promise<TestFile> {
  return createSample('Bike repair invoice.pdf', (document) => {
    new SamplePage(document, '#c2410c')
      .addBanner('Invoice 1042', 'Spoke & Chain cycle workshop')
      .addSection('Work and parts')
      .addTable({
        'Annual service': '65.00',
        'Brake pads': '18.50',
        Chain: '24.00',
        Total: '107.50',
      })
      .addSection('Payment', ['Please pay within fourteen days. The warranty lasts one year.']);
  });
}

export function createGardenReport(): Promise<TestFile> {
  return createSample('Garden report.pdf', (document) => {
    new SamplePage(document, REPORT_COLOR)
      .addBanner('A year in the garden', 'Linden Row community garden')
      .addSection('Harvest by month')
      .addBarChart([0.2, 0.25, 0.35, 0.45, 0.6, 0.8, 0.95, 1, 0.85, 0.6, 0.4, 0.25])
      .addSection('Our best year so far', [
        'Twelve new beds and a rainwater tank carried the garden through a dry July.',
        'A third of the harvest went to the neighbourhood kitchen.',
      ])
      .addTable({ Vegetables: '1,240 kg', Fruit: '385 kg', Honey: '42 kg', Volunteers: '67' });
    for (const [season, harvests] of HARVESTS_BY_SEASON) {
      new SamplePage(document, REPORT_COLOR)
        .addSection(season, ['The chart shows the harvest of each fortnight.'])
        .addBarChart(harvests);
    }
  });
}
