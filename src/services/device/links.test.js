import { Linking } from 'react-native';

import { links } from './links';

test('a phone number reaches the dialler without punctuation or dial codes', () => {
  links.call('+91 (98300) 12-345#*');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919830012345');
});
