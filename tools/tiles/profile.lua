-- tilemaker profile: the Shortbread layers that the app draws, with leaf types, cutlines and forest compartments.

local MIN_ZOOM, MAX_ZOOM = 9, 14

-- An area is drawn from the zoom at which it covers about 3 x 3 points; this is its size at MIN_ZOOM.
local MIN_AREA_M2 = 80000

local function create_set(words)
  local set = {}
  for word in words:gmatch("%S+") do set[word] = true end
  return set
end

-- The lowest zoom by tag value.
local PLACE_ZOOMS = {
  city = 9, town = 9, village = 10, hamlet = 11,
  locality = 13, isolated_dwelling = 13, farm = 13, island = 13, suburb = 13, neighbourhood = 14
}
local HIGHWAY_ZOOMS = {
  motorway = 9, trunk = 9, primary = 9, secondary = 9, tertiary = 10, unclassified = 11, residential = 12, track = 12,
  living_street = 13, service = 13, pedestrian = 13, path = 13, footway = 13, bridleway = 13, cycleway = 13, steps = 14
}
local RAILWAY_ZOOMS = { rail = 9, narrow_gauge = 11 }
local WATERWAY_ZOOMS = { river = 9, canal = 10, stream = 12, ditch = 13, drain = 13 }

-- Tag values that are also kinds of the land layer.
local LAND_KINDS = create_set [[
  forest farmland orchard vineyard allotments plant_nursery residential farmyard industrial commercial retail garages
  railway cemetery scrub heath grass grassland meadow park garden village_green sand beach quarry bare_rock scree
  shingle landfill
]]
local LAND_ALIASES = { wood = "forest", logging = "scrub" }
local WETLAND_KINDS = create_set "marsh swamp bog string_bog wet_meadow"

-- Values of leaf_type, and of the older wood tag.
local LEAF_TYPES = {
  needleleaved = "needleleaved", coniferous = "needleleaved",
  broadleaved = "broadleaved", deciduous = "broadleaved", mixed = "mixed"
}
local COMPARTMENT_BOUNDARIES = create_set "forest_compartment forestry_compartment"

-- tilemaker 2 passes each callback the object; tilemaker 3 passes none and makes its methods global functions.
local CURRENT_OBJECT = setmetatable({}, {
  __index = function(_, method_name)
    return function(_, ...) return _G[method_name](...) end
  end
})

local function find_first_tag(object, keys)
  for _, key in ipairs(keys) do
    if object:Find(key) ~= "" then return object:Find(key) end
  end
end

local function set_attributes(object, min_zoom, attributes)
  object:MinZoom(min_zoom)
  for name, value in pairs(attributes) do object:Attribute(name, value) end
end

local function add_line(object, layer, min_zoom, attributes)
  object:Layer(layer, false)
  set_attributes(object, min_zoom, attributes)
end

local function get_area_zoom(object)
  local zoom_offset = math.ceil(math.log(MIN_AREA_M2 / math.max(object:Area(), 1)) / math.log(4))
  return math.min(MIN_ZOOM + math.max(zoom_offset, 0), MAX_ZOOM)
end

local function add_area(object, layer, attributes)
  object:Layer(layer, true)
  set_attributes(object, get_area_zoom(object), attributes)
end

-- Returns nil for an object without a name.
local function read_names(object)
  local name = find_first_tag(object, { "name", "name:be", "name:ru" })
  return name and {
    name = name,
    name_ru = find_first_tag(object, { "name:ru" }),
    name_be = find_first_tag(object, { "name:be" }),
    name_en = find_first_tag(object, { "name:en", "int_name" })
  }
end

local function get_land_kind(object)
  for _, key in ipairs { "natural", "landuse", "leisure" } do
    local kind = LAND_ALIASES[object:Find(key)] or object:Find(key)
    if LAND_KINDS[kind] then return kind end
  end
end

local function add_compartment(object, land_kind)
  local is_boundary = COMPARTMENT_BOUNDARIES[object:Find("boundary")]
  -- Some mappers draw each compartment as a forest with a ref.
  local ref = find_first_tag(object, is_boundary and { "ref", "name" } or { "ref" })
  if is_boundary or (land_kind == "forest" and ref) then
    object:Layer("forest_compartments", true)
    if ref then
      object:LayerAsCentroid("forest_compartment_labels")
      object:Attribute("ref", ref)
    end
  end
end

local function add_areas(object, names)
  local land_kind = get_land_kind(object)
  if land_kind then
    local leaf_type = land_kind == "forest" and LEAF_TYPES[find_first_tag(object, { "leaf_type", "wood" })] or nil
    add_area(object, "land", { kind = land_kind, leaf_type = leaf_type })
  end
  if object:Find("natural") == "wetland" then
    add_area(object, "land", { kind = WETLAND_KINDS[object:Find("wetland")] and object:Find("wetland") or "marsh" })
  end
  if object:Find("natural") == "water" or object:Find("landuse") == "reservoir" then
    add_area(object, "water_polygons", { kind = "water" })
    if names and object:Find("water") ~= "river" then
      object:LayerAsCentroid("water_polygons_labels")
      set_attributes(object, math.min(get_area_zoom(object) + 3, MAX_ZOOM), names)
    end
  end
  if object:Holds("building") and object:Find("building") ~= "no" then object:Layer("buildings", true) end
  add_compartment(object, land_kind)
end

local function add_lines(object, names)
  local highway = object:Find("highway"):gsub("_link$", "")
  local railway, waterway = object:Find("railway"), object:Find("waterway")
  if HIGHWAY_ZOOMS[highway] then
    add_line(object, "streets", HIGHWAY_ZOOMS[highway], { kind = highway })
    if names then add_line(object, "street_labels", MAX_ZOOM, names) end
  end
  if RAILWAY_ZOOMS[railway] then
    add_line(object, "streets", object:Holds("service") and 13 or RAILWAY_ZOOMS[railway], { kind = railway })
  end
  if WATERWAY_ZOOMS[waterway] then
    add_line(object, "water_lines", WATERWAY_ZOOMS[waterway], { kind = waterway })
    if names then add_line(object, "water_lines_labels", math.min(WATERWAY_ZOOMS[waterway] + 2, MAX_ZOOM), names) end
  end
  if object:Find("man_made") == "cutline" then object:Layer("cutlines", false) end
end

-- The names below are tilemaker's.

node_keys = { "place" }

function node_function(node)
  node = node or CURRENT_OBJECT
  local kind, attributes = node:Find("place"), read_names(node)
  if PLACE_ZOOMS[kind] and attributes then
    attributes.kind = kind
    node:Layer("place_labels", false)
    set_attributes(node, PLACE_ZOOMS[kind], attributes)
  end
end

-- Also receives multipolygon relations.
function way_function(way)
  way = way or CURRENT_OBJECT
  local names = read_names(way)
  if way:IsClosed() then add_areas(way, names) end
  if way:Find("area") ~= "yes" and way:Find("type") ~= "multipolygon" then add_lines(way, names) end
end

function relation_scan_function(relation)
  relation = relation or CURRENT_OBJECT
  if relation:Find("type") == "boundary" and COMPARTMENT_BOUNDARIES[relation:Find("boundary")] then
    relation:Accept()
  end
end

function relation_function(relation)
  add_compartment(relation or CURRENT_OBJECT)
end
