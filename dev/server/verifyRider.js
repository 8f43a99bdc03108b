import { toColomboDate } from "@labpalam/rules";

export function verifyRider({ riders, clock }, riderId) {
  riders.decideVerification(riderId, {
    status: "verified",
    decidedBy: "Demo coordinator",
    trainedOn: toColomboDate(clock.now()),
  });
}
