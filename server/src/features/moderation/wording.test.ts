import { expect, test } from 'vitest';
import { requireDecent } from './wording';

const check = (text: string | string[]) => requireDecent({ text }, 'text');

test.each([
  'Anchor in the top crotch, then ring up the butt and the knob of burr',
  'Cockspur thorn, pussy willow, bastard service tree, black poplar (Populus nigra), Pinus nigra, Sambucus nigra',
  'Hazel faggots for the dyke, and fagot binding',
  'A chink of light in the canopy. Growth retardant will retard regrowth',
  'Rape field margin, prick out seedlings, blue tit and great tit boxes, woodcock, shag',
  'Snigging with a horse, a niggle with the chipper, sniggering groundies, a niggardly rate',
  'Scunthorpe, Penistone, Cockermouth, Clitheroe, Shitterton, Twatt, Nigg Bay, Nigg, Wetwang, Sussex, Lightwater',
  "Pakington, Woggle Lane, Wogan's Cave, Pike Lane, Gypsy moth, Pakistani walnut, Offa's Dyke",
  'Dick Cockburn and Fanny Hooker, Sandy Balls, Fuchsia, spasticity',
  'Bloody hell, that was a shit day and the chipper is fucked',
  'Stihl MS 201 TC-M, CS38, 07700 900123, £1,250, 5p1c',
])('lets through: %s', async (text) => {
  await expect(check(text)).resolves.toBeUndefined();
});

test.each(['cunt', 'CUNTS', 'cuuunt', 'n1gger', 'Pakis', 'gyppo', 'motherfucker', 'wοg'])(
  'refuses %s, and quotes it beside its field',
  async (word) => {
    const message = `Take out "${word}". Slurs and abuse aren't allowed on Tree Jobs.`;
    await expect(check(['Pruning', `🌳 no ${word}, thanks`])).rejects.toMatchObject({
      code: 'invalid_input',
      extras: { errors: [{ field: 'text', message }] },
    });
  },
);
