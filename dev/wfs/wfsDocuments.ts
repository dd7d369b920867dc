import { XMLBuilder } from 'fast-xml-parser';
import type { WfsLayerData } from './queryFeatures';

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', suppressEmptyNode: true });

function buildXml(root: object): string {
  return `<?xml version="1.0" encoding="UTF-8"?>${xmlBuilder.build(root)}`;
}

export function buildCapabilities(layers: WfsLayerData[]): string {
  return buildXml({
    'wfs:WFS_Capabilities': {
      '@version': '2.0.0',
      '@xmlns:wfs': 'http://www.opengis.net/wfs/2.0',
      FeatureTypeList: { FeatureType: layers.map((layer) => ({ Name: layer.name, Abstract: layer.abstract })) },
    },
  });
}

export function buildFeatureTypeSchema(layer: WfsLayerData): string {
  const localName = layer.name.split(':')[1];
  const sequence = { 'xsd:element': layer.fields.map((field) => ({ '@name': field, '@minOccurs': '0' })) };
  return buildXml({
    'xsd:schema': {
      '@xmlns:xsd': 'http://www.w3.org/2001/XMLSchema',
      'xsd:complexType': {
        '@name': `${localName}Type`,
        'xsd:complexContent': { 'xsd:extension': { '@base': 'gml:AbstractFeatureType', 'xsd:sequence': sequence } },
      },
      'xsd:element': { '@name': localName, '@type': `${layer.name}Type` },
    },
  });
}

export function buildExceptionReport(exceptionText: string): string {
  return buildXml({
    'ows:ExceptionReport': {
      '@xmlns:ows': 'http://www.opengis.net/ows/1.1',
      'ows:Exception': { '@exceptionCode': 'NoApplicableCode', 'ows:ExceptionText': exceptionText },
    },
  });
}
