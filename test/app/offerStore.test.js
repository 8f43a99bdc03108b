import assert from "node:assert/strict";
import { test } from "node:test";
import {
  closeOffer,
  createOfferUpdater,
  openOffer,
  useOfferStore,
} from "../../src/stores/offerStore.js";
import { startRiderDevice } from "../support/riderDevice.js";
import { startScenario } from "../support/testServer.js";

const createServerOffer = async (t) => {
  const scenario = await startScenario(t);
  await startRiderDevice(t, scenario);
  t.after(() => closeOffer());
  await scenario.center.createOrder();
  return scenario.rider.getOffer();
};

test("a reply with no offer closes the offer shown before the request", async (t) => {
  await openOffer(await createServerOffer(t));

  await createOfferUpdater()(null);

  assert.equal(useOfferStore.getState().offer, null);
});

test("a slow reply with no offer keeps an offer that arrived meanwhile", async (t) => {
  const offer = await createServerOffer(t);
  const updateOffer = createOfferUpdater();

  await openOffer(offer);
  await updateOffer(null);

  assert.equal(useOfferStore.getState().offer.id, offer.id);
});

test("a slow reply does not reopen an offer that was answered meanwhile", async (t) => {
  const offer = await createServerOffer(t);
  await openOffer(offer);
  const updateOffer = createOfferUpdater();

  await closeOffer(offer.id);
  await updateOffer(offer);

  assert.equal(useOfferStore.getState().offer, null);
});
