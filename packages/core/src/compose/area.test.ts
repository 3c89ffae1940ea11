import fc from "fast-check";
import { areaFromCoordinates, areaFromFix, cleanArea } from "./area";

const LONDON = "51.51,-0.13 ±1 km";
const failing = (code) => expect.objectContaining({ code });

test.each([
  [51.50731, -0.12765, "51.51,-0.13"],
  [1.005, -1.005, "1.01,-1.01"],
  [8.345, 10.075, "8.35,10.08"],
  [-0.004, -0, "0.00,0.00"],
  [1e-7, -0.005, "0.00,-0.01"],
  [89.999, -179.995, "90.00,-180.00"],
])("a fix at %d,%d is labelled %s", (latitude, longitude, pair) => {
  expect(areaFromFix(latitude, longitude)).toBe(`${pair} ±1 km`);
});

test.each([
  [90.001, 0],
  [0, -180.001],
  [NaN, 0],
  [0, 1e21],
])("a fix at %d,%d is refused", (latitude, longitude) => {
  expect(() => areaFromFix(latitude, longitude)).toThrow(
    failing("area_out_of_range"),
  );
});

test("rounding agrees with ICU's decimal rounding, typed or measured", () => {
  const icu = new Intl.NumberFormat("en", {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
    signDisplay: "negative",
  });
  const degrees = (most) =>
    fc
      .tuple(fc.integer({ min: -most, max: most }), fc.constantFrom(1, 100))
      .map(([n, step]) => ((n - (n % step)) / 1e5).toFixed(5));
  fc.assert(
    fc.property(degrees(9e6), degrees(18e6), (latitude, longitude) => {
      const label = `${icu.format(latitude)},${icu.format(longitude)} ±1 km`;
      expect(areaFromFix(+latitude, +longitude)).toBe(label);
      expect(cleanArea(`${latitude}, ${longitude}`)).toBe(label);
      expect(cleanArea(label)).toBe(label);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test.each([
  "51.50731,-0.12765",
  "  51.50731 ,  -0.12765 ",
  "51.50731 -0.12765",
  "(+51.50731; −0.12765)",
  "51,50731 -0,12765",
  "51,50731, -0,12765",
  "51,50731,-0,12765",
  "51.50731N 0.12765W",
  "51.50731° n, 0.12765° w",
  "N 51.50731 W 0.12765",
  "0.12765W 51.50731N",
  `51°30'26.3"N 0°07'39.5"W`,
  "51° 30′ 26″ N, 0° 7′ 40″ W",
  "N51°30.439' W000°07.659'",
  "lat: 51.50731, lon: -0.12765",
  "Longitude -0.12765 Latitude 51.50731",
  "geo:51.50731,-0.12765",
  "https://maps.example/place/Charing+Cross/@51.50731,-0.12765,17z/data=3m1",
  "۵۱٫۵۰۷۳۱، \u200e-۰٫۱۲۷۶۵",
  "၅၁.၅၀၇၃၁, -၀.၁၂၇၆၅",
  "５１．５０７３１，－０．１２７６５",
])("%s is rounded", (typed) => {
  expect(cleanArea(typed)).toBe(LONDON);
});

test("a position among words is rounded where it stands", () => {
  expect(cleanArea("Gate 4 51.50731 -0.12765 north side")).toBe(
    `Gate 4 ${LONDON} north side`,
  );
});

test.each(["Camden", "Blocks 4, 12", "Ward 7", "ရန်ကုန် ၁၂", "Km 12.5", "7"])(
  "the name %s is kept as typed",
  (name) => expect(cleanArea(` ${name} `)).toBe(name),
);

test.each([
  ["51.50731", "area_not_a_pair"],
  ["51.50731, -", "area_not_a_pair"],
  [`51°30'26"N`, "area_not_a_pair"],
  ["51 30 26 N 0 7 39 W", "area_not_a_pair"],
  ["9C3XGV4C+WX", "area_not_a_pair"],
  ["51.50731,-0.12765 to 51.60731,-0.22765", "area_not_a_pair"],
  ["151.50731,-0.12765", "area_out_of_range"],
  ["x".repeat(61), "area_too_long"],
])("%s is refused", (typed, code) => {
  expect(() => cleanArea(typed)).toThrow(failing(code));
});

test("a pair with three places after decimal commas is rounded among words", () => {
  expect(cleanArea("near 51,507 -0,127")).toBe(`near ${LONDON}`);
  expect(cleanArea("Flats 101,102 and 103")).toBe("Flats 101,102 and 103");
});

test("a name is not a coordinate pair", () => {
  expect(areaFromCoordinates("-33,151")).toBe("-33.00,151.00 ±1 km");
  expect(() => areaFromCoordinates("Camden")).toThrow(
    failing("area_not_a_pair"),
  );
});
