// Each scene fills a 400 × 220 view box and keeps its subject in the middle, which survives cropping.
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { CoverPalette } from '../../styles/artworkColors';

function Brewhouse({ x, y, palette }: { x: number; y: number; palette: CoverPalette }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M0 6V-44L44 -68L88 -44V6ZM92 6V-50a13 13 0 0 1 26 0V6ZM122 6V-36a11 11 0 0 1 22 0V6Z"
        fill={palette.ground}
      />
      <G fill={palette.light}>
        <Rect x={12} y={-34} width={15} height={15} rx={2} />
        <Rect x={61} y={-34} width={15} height={15} rx={2} />
        <Path d="M35 -2V-25a9 9 0 0 1 18 0V-2Z" />
      </G>
    </G>
  );
}

function HillsScene({ palette }: { palette: CoverPalette }) {
  return (
    <>
      <Circle cx={292} cy={104} r={44} fill={palette.sun} />
      <Path d="M0 128Q70 88 160 120T400 112V220H0Z" fill={palette.far} />
      <Path d="M0 160Q80 132 190 162T400 150V220H0Z" fill={palette.near} />
      <Path d="M0 186Q200 172 400 186V220H0ZM52 184V160h6V184Z" fill={palette.ground} />
      <Circle cx={52} cy={150} r={17} fill={palette.ground} />
      <Circle cx={68} cy={157} r={12} fill={palette.ground} />
      <Brewhouse x={104} y={178} palette={palette} />
    </>
  );
}

function CoastScene({ palette }: { palette: CoverPalette }) {
  return (
    <>
      <Circle cx={112} cy={120} r={42} fill={palette.sun} />
      <Rect y={130} width={400} height={90} fill={palette.far} />
      <Path d="M0 160q25 -12 50 0t50 0t50 0t50 0t50 0t50 0t50 0t50 0V220H0Z" fill={palette.near} />
      <Path
        d="M30 220Q150 176 230 176H400V220ZM48 142h44l-8 9H56ZM70 139V102l20 37ZM67 139V112l-14 27Z"
        fill={palette.ground}
      />
      <Path
        d="M358 178q8 -40 -2 -76m0 0q-18 -14 -32 2m32 -2q18 -16 32 0m-32 0q-8 -22 -24 -20m24 20q8 -24 24 -22M160 72q7 -7 13 0q6 -7 13 0"
        fill="none"
        stroke={palette.ground}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Brewhouse x={184} y={176} palette={palette} />
    </>
  );
}

function DesertScene({ palette }: { palette: CoverPalette }) {
  return (
    <>
      <Circle cx={150} cy={88} r={36} fill={palette.sun} />
      <Path d="M0 142L28 100H92L116 138H236L262 88H340L360 126L400 136V220H0Z" fill={palette.far} />
      <Path d="M0 162Q110 142 220 160T400 154V220H0Z" fill={palette.near} />
      <Path d="M0 184Q200 174 400 184V220H0Z" fill={palette.ground} />
      <Path
        d="M70 186V126M70 164H56V144M70 154H84V136M346 186V156M346 174h11V162"
        fill="none"
        stroke={palette.ground}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Brewhouse x={144} y={178} palette={palette} />
    </>
  );
}

function CityScene({ palette }: { palette: CoverPalette }) {
  return (
    <>
      <Circle cx={96} cy={92} r={38} fill={palette.sun} />
      <Path
        d="M0 130H30V104H62V124H130V84H160V112H196V72L212 52L228 72V118H256V80H292V108H320V92H352V126H400V220H0Z"
        fill={palette.far}
      />
      <Path
        d="M0 150H44V132H84V156H150V140H284V126H318V148H362V136H400V220H0Z"
        fill={palette.near}
      />
      <Path
        d="M0 180H400V220H0ZM66 140V120L82 108L98 120V140H94L99 180H95L90 140H74L69 180H65L70 140Z"
        fill={palette.ground}
      />
      <Brewhouse x={128} y={178} palette={palette} />
    </>
  );
}

export const coverScenes = [HillsScene, CoastScene, DesertScene, CityScene];
