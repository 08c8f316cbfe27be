import { createTheme } from '../../../test/factories';
import { createShareMessage } from './createShareMessage';

it('names the theme, says how to import it, and ends with its code', () => {
  expect(createShareMessage(createTheme())).toMatch(
    /“Peach Fizz”.* tap Import on Themes\.\n\nKHX1[0-9A-Z]{58}$/,
  );
});
