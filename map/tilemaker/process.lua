-- Selects the OpenStreetMap features that map/src/baseLayers.ts draws.
-- Written for the Lua interface of tilemaker 2.

node_keys = { "place" }

local MIN_ZOOM_BY_PLACE = { city = 8, town = 9, village = 11, suburb = 11, quarter = 12 }

local ROAD_BY_HIGHWAY = {
  motorway = { class = "major", min_zoom = 8 },
  trunk = { class = "major", min_zoom = 8 },
  primary = { class = "major", min_zoom = 9 },
  secondary = { class = "major", min_zoom = 10 },
  tertiary = { class = "street", min_zoom = 11 },
  motorway_link = { class = "street", min_zoom = 12 },
  trunk_link = { class = "street", min_zoom = 12 },
  primary_link = { class = "street", min_zoom = 12 },
  secondary_link = { class = "street", min_zoom = 12 },
  tertiary_link = { class = "street", min_zoom = 12 },
  residential = { class = "street", min_zoom = 12 },
  unclassified = { class = "street", min_zoom = 12 },
  living_street = { class = "street", min_zoom = 13 },
  pedestrian = { class = "service", min_zoom = 13 },
  service = { class = "service", min_zoom = 14 },
  track = { class = "service", min_zoom = 14 },
}

local PARK_VALUES_BY_KEY = {
  leisure = { park = true, garden = true, pitch = true, golf_course = true },
  landuse = { grass = true, forest = true, meadow = true, cemetery = true },
  natural = { wood = true, scrub = true, grassland = true },
}

local WATER_VALUES_BY_KEY = {
  natural = { water = true, bay = true },
  landuse = { reservoir = true, basin = true },
  waterway = { riverbank = true, dock = true },
}

local WATERWAY_VALUES_BY_KEY = {
  natural = { coastline = true },
  waterway = { river = true, canal = true, stream = true },
}

local function has_any_tag(way, values_by_key)
  for key, values in pairs(values_by_key) do
    if values[way:Find(key)] then
      return true
    end
  end
  return false
end

local function add_area(way, layer_name)
  local area_m2 = way:Area()
  way:Layer(layer_name, true)
  if area_m2 < 10000 then
    way:MinZoom(13)
  elseif area_m2 < 500000 then
    way:MinZoom(11)
  end
end

local function add_road(way, road)
  way:Layer("road", false)
  way:MinZoom(road.min_zoom)
  way:Attribute("class", road.class)
  if road.class ~= "rail" and way:Holds("name") then
    way:Attribute("name", way:Find("name"))
  end
end

function node_function(node)
  local min_zoom = MIN_ZOOM_BY_PLACE[node:Find("place")]
  if min_zoom and node:Holds("name") then
    node:Layer("locality", false)
    node:MinZoom(min_zoom)
    node:Attribute("name", node:Find("name"))
    node:AttributeNumeric("rank", min_zoom)
  end
end

function way_function(way)
  if way:Find("tunnel") == "yes" or way:Find("location") == "underground" then
    return
  end
  local road = ROAD_BY_HIGHWAY[way:Find("highway")]
  local is_plaza = way:Find("highway") == "pedestrian" and way:IsClosed()
  if road and not is_plaza then
    add_road(way, road)
  elseif way:Find("railway") == "rail" then
    add_road(way, { class = "rail", min_zoom = 12 })
  elseif has_any_tag(way, WATERWAY_VALUES_BY_KEY) then
    way:Layer("waterway", false)
  elseif not way:IsClosed() then
    return
  elseif way:Holds("building") then
    way:Layer("building", true)
    way:MinZoom(way:Area() < 400 and 14 or 13)
  elseif has_any_tag(way, WATER_VALUES_BY_KEY) then
    add_area(way, "water")
  elseif has_any_tag(way, PARK_VALUES_BY_KEY) then
    add_area(way, "park")
  end
end
