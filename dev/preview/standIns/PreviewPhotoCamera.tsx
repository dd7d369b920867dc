import type { PhotoCameraProps } from '@gabarit/mobile/src/platform/photos';
import { useImperativeHandle, type ReactElement } from 'react';

const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1800" height="2400" viewBox="0 0 300 400">
  <path d="M0 0h300v220H0z" fill="#BFDBFE"/>
  <path d="M0 200q70-40 150-5t150-15v220H0z" fill="#86B878"/>
  <path d="M135 200h30l175 200H-40z" fill="#59616E"/>
  <path d="M150 205v195" stroke="#FFF" stroke-width="3" stroke-dasharray="16 14"/>
  <path d="M0 120h300v165h-66V165H66v120H0z" fill="#A8A29E"/>
  <path d="M0 112h300v12H0z" fill="#78716C"/>
  <circle cx="150" cy="144" r="16" fill="#FFF" stroke="#DC2626" stroke-width="4"/>
  <text x="150" y="148" font-family="sans-serif" font-size="10" font-weight="bold" text-anchor="middle">4,3m</text>
  <path d="M178 322l11-40h5l11 40zM208 360l14-52h6l14 52z" fill="#F97316"/>
  <path d="M183 304l2-8h13l2 8zM214 337l3-10h16l3 10z" fill="#FFF"/>
</svg>`;
const SCENE_URL = `data:image/svg+xml,${encodeURIComponent(SCENE_SVG)}`;

/** A viewfinder that always shows the same drawn bridge. */
export function PreviewPhotoCamera({ ref, onReady, onError }: PhotoCameraProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SCENE_URL }), []);
  return (
    <img
      alt=""
      src={SCENE_URL}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      onLoad={onReady}
      onError={onError}
    />
  );
}
