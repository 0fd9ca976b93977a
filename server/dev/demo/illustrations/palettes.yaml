# Scenes refer to these colours as $sky, $haze and so on.
# sky, haze: top and bottom of the backdrop. far, mid, ink: depth layers, from back to front.
# main, pop, glow: accents. paper: the lightest surface. leaf: plants.

# Night
violet: { sky: '#1E1259', haze: '#9B45E4', far: '#6234BE', mid: '#3A1F8C', ink: '#150C3D', main: '#FF5C8A', pop: '#3FD9D0', glow: '#FFCF5C', paper: '#FFF3E6', leaf: '#27847F' }
ember: { sky: '#4A0D33', haze: '#F4694B', far: '#B92F4C', mid: '#7A1740', ink: '#2A0A24', main: '#FF8A4C', pop: '#35C2B8', glow: '#FFD36E', paper: '#FFF1DE', leaf: '#2C6B5C' }
lagoon: { sky: '#062F45', haze: '#19A7A3', far: '#11788A', mid: '#0B4F66', ink: '#051E2E', main: '#FF7657', pop: '#9BE8D2', glow: '#FFC94D', paper: '#FFF6E3', leaf: '#1F8F6E' }
midnight: { sky: '#0B1B52', haze: '#3B7BF0', far: '#2852BD', mid: '#18327F', ink: '#08123A', main: '#F2545B', pop: '#7FE0FF', glow: '#FFC53D', paper: '#F7F5EE', leaf: '#1F7A78' }
dusk: { sky: '#4B3A9E', haze: '#FFB077', far: '#C8679A', mid: '#6D3C8C', ink: '#27184F', main: '#F0506E', pop: '#56C7D9', glow: '#FFE08A', paper: '#FFF0E2', leaf: '#3B5E80' }

# Day
azure: { sky: '#58AEF5', haze: '#DDF2FF', far: '#9CC4EC', mid: '#3F79C9', ink: '#172B57', main: '#E8543F', pop: '#1559E0', glow: '#FFC53D', paper: '#FFFAF0', leaf: '#3A9D6A' }
apricot: { sky: '#FFA977', haze: '#FFEBC9', far: '#F2A584', mid: '#C4604F', ink: '#402445', main: '#DE4238', pop: '#17858C', glow: '#FFC94A', paper: '#FFF9EE', leaf: '#47895F' }
mint: { sky: '#6FD0BE', haze: '#E9F9DF', far: '#92CDB4', mid: '#2B8A83', ink: '#123C48', main: '#F26B4E', pop: '#3D5BD0', glow: '#FFCB47', paper: '#FFFCF2', leaf: '#3C9B5A' }
rose: { sky: '#F59BB4', haze: '#FFE8E0', far: '#DDA0C4', mid: '#8D58A8', ink: '#33215A', main: '#E23E6B', pop: '#2E9CB3', glow: '#FFC857', paper: '#FFF8F3', leaf: '#358C78' }
honey: { sky: '#FFC53D', haze: '#FFF0C2', far: '#EFB661', mid: '#C67434', ink: '#2B2A52', main: '#E4502F', pop: '#2563D9', glow: '#FFE9A0', paper: '#FFFCF4', leaf: '#31875C' }

# Interiors: mid is the wood, far the second wall colour.
linen: { sky: '#EFDFC8', haze: '#F9F0E2', far: '#E2BFA0', mid: '#BF8A5B', ink: '#2E3340', main: '#24727A', pop: '#DB6B45', glow: '#F4B942', paper: '#FFFDF8', leaf: '#3C8C5E' }
sage: { sky: '#B5CDB6', haze: '#D9E6D2', far: '#8FB199', mid: '#C99B6A', ink: '#28392F', main: '#D9763F', pop: '#2F5D62', glow: '#F6CB62', paper: '#FFFDF6', leaf: '#2C7550' }
slate: { sky: '#B9CFEA', haze: '#E1EBF7', far: '#8FAEDA', mid: '#B98659', ink: '#1F2B4A', main: '#E9A82F', pop: '#2A4F9E', glow: '#FFD98A', paper: '#FFFFFF', leaf: '#35875F' }
petrol: { sky: '#265E6B', haze: '#3B7F88', far: '#1D4B58', mid: '#C48E5C', ink: '#16262F', main: '#E58A6B', pop: '#E3B23C', glow: '#FFDC8F', paper: '#FBF4E8', leaf: '#66B583' }
