import { buildPosition, buildRoutePlan, buildRouteStructure } from '@gabarit/core/testing/builders';
import { TestDrive } from '@gabarit/core/testing/drives';
import { describe, expect, jest, test } from '@jest/globals';
import { createStore } from 'zustand';
import { describeAnnouncement } from '../../src/services/guidance/wording/eventWording';
import { createI18n } from '../../src/services/i18n/createI18n';
import { getFormatter } from '../../src/services/i18n/formatter';
import { flushPromises, LOW_BRIDGE, startTestTrip } from '../support/trips';

function getFirstSentence(planFields, language = 'en') {
  const [event] = new TestDrive(buildRoutePlan({ maneuvers: [], ...planFields })).followRoute({
    toM: 2_000,
    stepM: 20,
  }).events;
  const wording = { t: createI18n(createStore(() => ({ language }))).t, formatter: getFormatter(language) };
  return describeAnnouncement(event, event.distanceAlongM - event.distanceM, wording);
}

describe('wording', () => {
  test.each([
    ['fr', 'Danger. Dans un kilomètre, tunnel, hauteur limitée à 4 mètres 30. Votre convoi\u00A0: 4 mètres 50.'],
    ['en', 'Danger. In one kilometre, tunnel, height 4 metres 30. Your convoy: 4 metres 50.'],
    ['es', 'Peligro. A un kilómetro, túnel, altura 4 metros 30. Su convoy: 4 metros 50.'],
    ['it', 'Pericolo. Tra un chilometro, galleria, altezza 4 metri e 30. Il tuo convoglio: 4 metri e 50.'],
    ['de', 'Gefahr. In einem Kilometer: Tunnel, Höhe 4 Meter 30. Ihr Transport: 4 Meter 50.'],
    ['nl', 'Gevaar. Over één kilometer: tunnel, hoogte 4 meter 30. Uw transport: 4 meter 50.'],
  ])("in %s, a red alert says the limit and the convoy's figure", (language, expectedText) => {
    expect(getFirstSentence({ structures: [{ ...LOW_BRIDGE, type: 'tunnel' }] }, language)).toBe(expectedText);
  });

  test.each([
    [[{ maxHeightM: 5 }], 'In one kilometre, underpass, height 5 metres.'],
    [[{ maxHeightM: 5.05 }], 'In one kilometre, underpass, height 5 metres oh 5.'],
    [[{}], 'In one kilometre, underpass, clearance not verified.'],
    [
      [{ isBelowSigningHeight: true }],
      'Danger. In one kilometre, underpass, height below 4 metres 30. Your convoy: 4 metres 50.',
    ],
    [
      [{ laneHeightsM: [4.2, 4.8] }],
      'Tight margin. In one kilometre, underpass, height 4 metres 20 in lane 1 from the left. Your convoy: 4 metres 50.',
    ],
    [
      [{ maxHeightM: 4, maxWidthM: 3 }],
      'Danger. In one kilometre, underpass, height 4 metres, width 3 metres. Your convoy: 4 metres 50, 3 metres 50.',
    ],
    [
      [{ type: 'other', subtype: 'trafficOrder', maxWeightT: 7.5, exitDistanceAlongM: 5_000 }],
      'Danger. In one kilometre, traffic order, weight limit 7.5 tonnes, for 3 kilometres. Your convoy: 60 tonnes.',
    ],
    [
      [{ type: 'other', subtype: 'levelCrossing' }, { maxHeightM: 5 }],
      'In one kilometre, 2 structures: level crossing; underpass, height 5 metres.',
    ],
    [[{}, { distanceAlongM: 2_040 }], 'In one kilometre, 2 underpasses in a row, clearance not verified.'],
    [
      [
        { type: 'other', subtype: 'heightLimit', exitDistanceAlongM: 2_600 },
        { type: 'other', subtype: 'heightLimit', distanceAlongM: 2_700, exitDistanceAlongM: 3_300 },
      ],
      'In one kilometre, clearance not verified, for 1300 metres.',
    ],
    [
      [{ type: 'tunnel', maxWeightT: 19 }],
      'Danger. In one kilometre, tunnel, weight limit 19 tonnes, clearance not verified. Your convoy: 60 tonnes.',
    ],
    [
      [{ isOnMotorway: true }, { isOnMotorway: true, distanceAlongM: 4_000 }],
      'In one kilometre, 2 bridges not verified over 2 kilometres.',
    ],
  ])('the structures %j are spoken as "%s"', (structureFields, expectedText) => {
    expect(getFirstSentence({ structures: structureFields.map((fields) => buildRouteStructure(fields)) })).toBe(
      expectedText,
    );
  });

  test.each([
    [
      { type: 'roundabout', exitNumber: 2, roadNumber: 'D 67' },
      'Dans 700 mètres, au rond-point, prenez la deuxième sortie vers la D 67.',
    ],
    [{ type: 'merge', roadNumber: 'A 46' }, 'Dans 700 mètres, insérez-vous sur l’A 46.'],
    [
      { type: 'offRamp', direction: 'slightRight', destination: 'Redon, Vannes' },
      'Dans 2 kilomètres, prenez la sortie à droite, direction Redon.',
    ],
    [
      { type: 'fork', direction: 'slightLeft', destination: 'Toutes directions' },
      'Dans 700 mètres, restez à gauche, Toutes directions.',
    ],
  ])('the maneuver %j is spoken as "%s"', (maneuver, expectedText) => {
    expect(getFirstSentence({ maneuvers: [{ ...maneuver, distanceAlongM: 2_000 }] }, 'fr')).toBe(expectedText);
  });
});

describe('the speech queue', () => {
  /** Stops just before the bridge's far alert, while the last prompt of a turn at 1,100 m is being spoken. */
  async function startTurnPrompt() {
    const trip = await startTestTrip({ maneuvers: [{ type: 'turn', direction: 'left', distanceAlongM: 1_100 }] });
    await trip.followRoute({ toM: 940 });
    Object.assign(trip.platform.speech, { isHolding: true, utterances: [] });
    await trip.followRoute({ fromM: 960, toM: 980 });
    return trip;
  }

  async function finishAllUtterances({ platform: { speech } }) {
    speech.isHolding = false;
    speech.finishUtterance();
    await flushPromises();
  }

  test('a red alert cuts off a turn prompt, which is then spoken again with its new distance', async () => {
    const trip = await startTurnPrompt();

    await trip.followRoute({ fromM: 1_000, toM: 1_040 });
    await finishAllUtterances(trip);

    expect(trip.listTexts()).toEqual([
      'In 100 metres, turn left.',
      expect.stringMatching(/^Danger/),
      'In 60 metres, turn left.',
    ]);
  });

  test('of a turn, a red alert and a reroute, the red alert is heard first, after a chime, and the stale turn is dropped', async () => {
    const trip = await startTurnPrompt();

    await trip.followRoute({ fromM: 1_000, toM: 1_020 });
    await trip.deliverEach(trip.buildStationaryFixes(buildPosition(1_020, 80), 11));
    await finishAllUtterances(trip);

    expect(trip.platform.speech.utterances.slice(1)).toMatchObject([
      { text: expect.stringMatching(/^Danger/), hasChime: true },
      { text: expect.stringMatching(/^You are off the route/) },
    ]);
  });

  test('an utterance that never ends does not block later alerts', async () => {
    const trip = await startTurnPrompt();
    await trip.followRoute({ fromM: 1_000, toM: 1_700 });

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    await trip.followRoute({ fromM: 1_720, toM: 1_720 });

    clock.mockRestore();
    expect(trip.listTexts().at(-1)).toMatch(/^Danger. In 300 metres/);
  });
});
