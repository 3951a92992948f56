import sharp from 'sharp';

export const blankPhoto = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'wheat' } }).jpeg();

export const PLACE = 'Sakura-cho 3-chome';

/** Taken sideways at `PLACE`, which both its Exif and its XMP record. */
export const photoWithLocation = () =>
  blankPhoto()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 22/1', GPSMapDatum: PLACE } })
    .withXmp(
      `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
       <rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" photoshop:City="${PLACE}"/>
       </rdf:RDF></x:xmpmeta>`,
    );
