"""Trains the species classifier and writes its .tflite and .json files. See docs/scanner.md."""

import argparse
import csv
import json
import os
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import NamedTuple

import numpy as np
import tensorflow as tf
from huggingface_hub import hf_hub_download
from PIL import Image, ImageOps
from safetensors.numpy import load_file
from scipy.optimize import minimize
from scipy.special import log_softmax, softmax
from sklearn.linear_model import LogisticRegression
from sklearn.model_selection import StratifiedGroupKFold
from sklearn.preprocessing import normalize

ASSETS_DIRECTORY = Path(__file__).resolve().parents[2] / "app" / "assets"
BACKBONE_REPOSITORY = "timm/tf_efficientnetv2_s.in21k"
BACKBONE_STAGES = [(2, 1), (4, 2), (4, 2), (6, 2), (9, 1), (15, 2)]  # (block_count, first_stride)
BATCH_NORM_EPSILON = 1e-3
INPUT_SIZE = 320
MAX_MODEL_BYTES = 30_000_000
REJECTION_LABELS = ["other_fungus", "not_fungus"]
FOLD_COUNT = 10
SHRINKAGE = 4  # Added to each eigenvalue of the within-class covariance, in mean eigenvalues.
INVERSE_REGULARIZATION = 10
# Out-of-fold rates that set the thresholds. They exceed the targets, because photos from some sources are harder.
CONFIDENT_PRECISION = 0.97
OTHER_FUNGUS_RECALL = 0.8
DEADLY_RECALL = 0.985


class Head(NamedTuple):
    """Multinomial logistic regression on whitened, normalised features."""

    mean: np.ndarray
    whitening: np.ndarray
    regression: LogisticRegression


def apply_silu(tensor):
    return tensor * tf.sigmoid(tensor)


def apply_convolution(tensor, weights, name, norm_name, stride=1):
    """Applies a convolution with its batch normalisation folded into the kernel and bias."""
    scale = weights[f"{norm_name}.weight"] / np.sqrt(weights[f"{norm_name}.running_var"] + BATCH_NORM_EPSILON)
    bias = weights[f"{norm_name}.bias"] - weights[f"{norm_name}.running_mean"] * scale
    kernel = weights[f"{name}.weight"] * scale[:, None, None, None]
    if name == "conv_dw":
        return tf.nn.depthwise_conv2d(tensor, kernel.transpose(2, 3, 0, 1), [1, stride, stride, 1], "SAME") + bias
    return tf.nn.conv2d(tensor, kernel.transpose(2, 3, 1, 0), stride, "SAME") + bias


def apply_squeeze_excitation(tensor, weights):
    def project_channels(inputs, name):
        kernel = weights[f"{name}.weight"].transpose(2, 3, 1, 0)
        return tf.nn.conv2d(inputs, kernel, 1, "SAME") + weights[f"{name}.bias"]

    hidden = apply_silu(project_channels(tf.reduce_mean(tensor, [1, 2], keepdims=True), "se.conv_reduce"))
    return tensor * tf.sigmoid(project_channels(hidden, "se.conv_expand"))


def apply_block(tensor, weights, stride):
    """Applies a plain, Fused-MBConv or MBConv block, as the keys of `weights` indicate."""
    if "conv.weight" in weights:
        output = apply_silu(apply_convolution(tensor, weights, "conv", "bn1", stride))
    elif "conv_exp.weight" in weights:
        hidden = apply_silu(apply_convolution(tensor, weights, "conv_exp", "bn1", stride))
        output = apply_convolution(hidden, weights, "conv_pwl", "bn2")
    else:
        hidden = apply_silu(apply_convolution(tensor, weights, "conv_pw", "bn1"))
        hidden = apply_silu(apply_convolution(hidden, weights, "conv_dw", "bn2", stride))
        output = apply_convolution(apply_squeeze_excitation(hidden, weights), weights, "conv_pwl", "bn3")
    return tensor + output if tensor.shape == output.shape else output


def apply_backbone(image, weights):
    """Maps RGB in 0..255 to a unit feature vector with EfficientNetV2-S, given timm's `weights`."""
    tensor = apply_silu(apply_convolution(image / 127.5 - 1, weights, "conv_stem", "bn1", 2))
    for stage_index, (block_count, first_stride) in enumerate(BACKBONE_STAGES):
        for block_index in range(block_count):
            prefix = f"blocks.{stage_index}.{block_index}."
            block_weights = {key.removeprefix(prefix): weights[key] for key in weights if key.startswith(prefix)}
            tensor = apply_block(tensor, block_weights, first_stride if block_index == 0 else 1)
    activations = tf.nn.relu(apply_silu(apply_convolution(tensor, weights, "conv_head", "bn2")))
    # Weighting each position by its norm suppresses the background.
    norms = tf.sqrt(tf.reduce_sum(activations * activations, 3, keepdims=True))
    return tf.nn.l2_normalize(tf.sqrt(tf.reduce_mean(activations * norms, [1, 2])), 1)


def convert_to_tflite(forward):
    """Returns `forward` as a flatbuffer with int8 weights, float32 input and output, and built-in operators."""
    function = tf.function(forward, autograph=False)
    graph = function.get_concrete_function(tf.TensorSpec([1, INPUT_SIZE, INPUT_SIZE, 3], name="image"))
    converter = tf.lite.TFLiteConverter.from_concrete_functions([graph], function)
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_ops = [tf.lite.OpsSet.TFLITE_BUILTINS]
    return converter.convert()


def read_input_tensor(photo_path):
    """Matches app/helpers/scanner/create-input-tensor.js. Mode F keeps Pillow from rounding the result to 8 bits."""
    with Image.open(photo_path) as photo:
        channels = [channel.convert("F") for channel in ImageOps.exif_transpose(photo).convert("RGB").split()]
    size = (INPUT_SIZE, INPUT_SIZE)
    return np.dstack([ImageOps.fit(channel, size, Image.Resampling.BILINEAR) for channel in channels])[None]


def run_model(model, photo_paths):
    """Returns one output row per photo, using one single-threaded interpreter per core."""

    def run_chunk(chunk):
        interpreter = tf.lite.Interpreter(model_content=model, num_threads=1)
        interpreter.allocate_tensors()
        outputs = []
        for photo_path in chunk:
            interpreter.set_tensor(interpreter.get_input_details()[0]["index"], read_input_tensor(photo_path))
            interpreter.invoke()
            outputs.append(interpreter.get_tensor(interpreter.get_output_details()[0]["index"])[0])
        return outputs

    with ThreadPoolExecutor() as executor:
        chunk_outputs = executor.map(run_chunk, np.array_split(photo_paths, os.cpu_count()))
        return np.array([output for outputs in chunk_outputs for output in outputs])


def embed_features(features, mean, whitening):
    return normalize((features - mean) @ whitening)


def fit_head(features, targets, species_count):
    """Fits a Head. Class indices below `species_count` are species; REJECTION_LABELS follow."""
    one_hot = np.eye(species_count + len(REJECTION_LABELS), dtype=np.float32)[targets]
    class_means = normalize(one_hot.T, "l1") @ features
    residuals = (features - class_means[targets])[targets < species_count]
    eigenvalues, eigenvectors = np.linalg.eigh(residuals.T @ residuals / len(residuals))
    whitening = eigenvectors / np.sqrt(eigenvalues + SHRINKAGE * eigenvalues.mean())
    is_fungus = targets != species_count + REJECTION_LABELS.index("not_fungus")
    mean = features[is_fungus].mean(0)
    regression = LogisticRegression(C=INVERSE_REGULARIZATION, class_weight="balanced")
    return Head(mean, whitening, regression.fit(embed_features(features, mean, whitening), targets))


def cross_validate_head(features, targets, splits, species_count):
    """Returns each photo's class scores from the split that holds it out. A class that the split lacks scores -inf."""
    scores = np.full((len(targets), species_count + len(REJECTION_LABELS)), -np.inf)
    for train_indices, validation_indices in splits:
        mean, whitening, regression = fit_head(features[train_indices], targets[train_indices], species_count)
        embeddings = embed_features(features[validation_indices], mean, whitening)
        scores[np.ix_(validation_indices, regression.classes_)] = regression.decision_function(embeddings)
    return scores


def split_by_species(targets, species_count):
    """Yields training and validation masks that hold out whole species, which then simulate unlisted ones."""
    for fold_index in range(FOLD_COUNT):
        is_held_out = (targets < species_count) & (targets % FOLD_COUNT == fold_index)
        yield ~is_held_out, is_held_out


def fit_scaling(scores, targets, species_count):
    """Returns the per-class scales and biases that minimise the log loss of out-of-fold `scores`.

    Species share one scale, with a bias proportional to the log of their photo count.
    Each rejection class is a mixture, so it has its own scale and bias.
    """
    log_counts = np.log(np.bincount(targets)[:species_count])

    def expand_parameters(parameters):
        scales, biases = np.split(parameters, 2)
        return np.r_[np.full(species_count, scales[0]), scales[1:]], np.r_[biases[0] * log_counts, biases[1:]]

    def compute_log_loss(parameters):
        scales, biases = expand_parameters(parameters)
        return -log_softmax(scores * scales + biases, 1)[np.arange(len(targets)), targets].mean()

    return expand_parameters(minimize(compute_log_loss, np.repeat([1.0, 0.0], 1 + len(REJECTION_LABELS))).x)


def select_min_confidence(probabilities, targets, species_count):
    """Returns the lowest threshold at which the first candidate has CONFIDENT_PRECISION over all photos."""
    confidences = probabilities[:, :species_count].max(1)
    is_correct = probabilities[:, :species_count].argmax(1) == targets
    for threshold in np.arange(50, 100) / 100:
        if is_correct[confidences >= threshold].mean() >= CONFIDENT_PRECISION:
            return float(threshold)
    return 1.0


def select_recall_threshold(probabilities, recall):
    """Returns, to two significant digits, the value that the fraction `recall` of `probabilities` reaches."""
    return float(f"{np.quantile(probabilities, 1 - recall):.2g}")


def select_thresholds(probabilities, targets, species_count, deadly_indices):
    other_index = species_count + REJECTION_LABELS.index("other_fungus")
    other_probabilities = probabilities[targets == other_index, other_index]
    deadly_probabilities = probabilities[np.ix_(np.isin(targets, deadly_indices), deadly_indices)].sum(1)
    return {
        "minConfidence": select_min_confidence(probabilities, targets, species_count),
        "minOtherFungusProbability": select_recall_threshold(other_probabilities, OTHER_FUNGUS_RECALL),
        "minDeadlyProbability": select_recall_threshold(deadly_probabilities, DEADLY_RECALL),
    }


def compute_metrics(probabilities, targets, species_count):
    is_match = np.argsort(-probabilities[:, :species_count], 1) == targets[:, None]
    is_listed = targets < species_count
    confidences = probabilities[:, :species_count].max(1)
    bin_errors = np.bincount((confidences * 10).astype(int), confidences - is_match[:, 0])
    return {
        "top1Accuracy": round(is_match[is_listed, 0].mean(), 4),
        "top3Accuracy": round(is_match[is_listed, :3].any(1).mean(), 4),
        "expectedCalibrationError": round(np.abs(bin_errors).sum() / len(targets), 4),
    }


def compute_held_out_species_metrics(probabilities, species_count, calibration):
    other_probabilities = probabilities[:, species_count + REJECTION_LABELS.index("other_fungus")]
    confidences = probabilities[:, :species_count].max(1)
    return {
        "heldOutSpeciesRecall": round((other_probabilities >= calibration["minOtherFungusProbability"]).mean(), 4),
        "heldOutSpeciesConfidentRate": round((confidences >= calibration["minConfidence"]).mean(), 4),
    }


def export_model(weights, head, scales, biases):
    kernel = (head.regression.coef_.T * scales).astype(np.float32)
    bias = (head.regression.intercept_ * scales + biases).astype(np.float32)

    def compute_logits(image):
        embedding = tf.nn.l2_normalize((apply_backbone(image, weights) - head.mean) @ head.whitening, 1)
        return embedding @ kernel + bias

    model = convert_to_tflite(compute_logits)
    if len(model) > MAX_MODEL_BYTES:
        raise ValueError(f"model size must be at most {MAX_MODEL_BYTES} bytes, got {len(model)}")
    return model


def parse_arguments():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photos_directory", type=Path, help="contains manifest.csv and train/")
    parser.add_argument("--output-directory", type=Path, default=ASSETS_DIRECTORY / "models")
    arguments = parser.parse_args()
    if not (arguments.photos_directory / "manifest.csv").is_file():
        parser.error(f"photos_directory must contain manifest.csv, got {arguments.photos_directory}")
    return arguments


def read_training_rows(photos_directory, species_ids):
    with open(photos_directory / "manifest.csv", encoding="utf-8", newline="") as manifest:
        rows = [row for row in csv.DictReader(manifest) if row["file"].startswith("train/")]
    labels = {row["species"] for row in rows}
    if unknown_labels := labels - {*species_ids, *REJECTION_LABELS}:
        raise ValueError(f"manifest.csv has species that species.json lacks: {sorted(unknown_labels)}")
    if missing_labels := set(REJECTION_LABELS) - labels:
        raise ValueError(f"manifest.csv has no training rows for {sorted(missing_labels)}")
    return rows


def main():
    arguments = parse_arguments()
    species = json.loads((ASSETS_DIRECTORY / "data" / "species.json").read_text(encoding="utf-8"))
    rows = read_training_rows(arguments.photos_directory, [record["id"] for record in species])
    labels = sorted({row["species"] for row in rows} - set(REJECTION_LABELS)) + REJECTION_LABELS
    species_count = len(labels) - len(REJECTION_LABELS)
    targets = np.array([labels.index(row["species"]) for row in rows])
    deadly_indices = [labels.index(record["id"]) for record in species if record["isDeadly"] and record["id"] in labels]

    # The quantised backbone extracts the features, so cross-validation includes its rounding error.
    weights = load_file(hf_hub_download(BACKBONE_REPOSITORY, "model.safetensors"))
    backbone = convert_to_tflite(lambda image: apply_backbone(image, weights))
    features = run_model(backbone, [arguments.photos_directory / row["file"] for row in rows])

    splitter = StratifiedGroupKFold(FOLD_COUNT, shuffle=True, random_state=0)
    splits = splitter.split(features, targets, [row["split_group"] for row in rows])
    scores = cross_validate_head(features, targets, splits, species_count)
    scales, biases = fit_scaling(scores, targets, species_count)
    probabilities = softmax(scores * scales + biases, 1)
    thresholds = select_thresholds(probabilities, targets, species_count, deadly_indices)
    temperature = round(1 / scales[0], 5)
    calibration = {"temperature": temperature} | thresholds

    held_out_scores = cross_validate_head(features, targets, split_by_species(targets, species_count), species_count)
    held_out_probabilities = softmax(held_out_scores[targets < species_count] * scales + biases, 1)
    metrics = compute_metrics(probabilities, targets, species_count)
    metrics |= compute_held_out_species_metrics(held_out_probabilities, species_count, calibration)
    print(json.dumps(metrics | calibration, indent=2), flush=True)

    head = fit_head(features, targets, species_count)
    model = export_model(weights, head, scales * temperature, biases * temperature)
    metadata = {"inputSize": INPUT_SIZE, "calibration": calibration, "labels": labels}
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    (arguments.output_directory / "species-classifier.tflite").write_bytes(model)
    (arguments.output_directory / "species-classifier.json").write_text(json.dumps(metadata, indent=2) + "\n")


if __name__ == "__main__":
    main()
