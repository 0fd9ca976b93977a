import json


def get_facts(document):
    return {row.dt.text: list(row.dd.stripped_strings) for row in document.select(".facts > div")}


def get_links(document):
    return {link.text: link["href"] for link in document.select("main a")}


def get_open_graph_value(document, name):
    return document.find("meta", property=f"og:{name}")["content"]


def get_structured_data(document):
    return json.loads(document.find("script", type="application/ld+json").string)
