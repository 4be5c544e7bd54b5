import { findContactLinks } from './contact-links';

test.each([
  ['02-000-0000', ['tel:020000000']],
  ['(02) 555 0100', ['tel:025550100']],
  ['+82 10-5555-0100', ['tel:+821055550100']],
  ['대표번호 1588-0000', ['tel:15880000']],
  ['김 실장 010.5555.0100, desk@example.com으로 문의', ['tel:01055550100', 'mailto:desk@example.com']],
  ['Chat at https://example.com/help.', ['https://example.com/help']],
  ['Front desk, 09:00-18:00 until 2027-02-13', []],
])('finds the links in "%s"', (contact, expectedUrls) => {
  expect(findContactLinks(contact).map(({ url }) => url)).toEqual(expectedUrls);
});
