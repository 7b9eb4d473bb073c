import { XMLParser } from 'fast-xml-parser';

import { type City, readCity } from './city';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  textNodeName: 'value',
  parseTagValue: false,
  // Also turns on numeric entities, as in "Montr&#233;al".
  htmlEntities: true,
});

function siteData(xml: string): unknown {
  // The parser closes the open elements of a cut-off file without complaint.
  if (!xml.includes('</siteData>')) throw new Error('This is not a city forecast, or it is cut off');
  try {
    return parser.parse(xml).siteData;
  } catch {
    throw new Error('The city forecast is not well-formed XML');
  }
}

export const parseCityXml = (xml: string): City => readCity(siteData(xml));
